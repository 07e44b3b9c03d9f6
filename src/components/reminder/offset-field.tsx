import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useRef } from 'react';
import { Platform, type TextInput as NativeTextInput, View } from 'react-native';

import { OFFSET_UNITS, type OffsetInput } from '@/domain/reminders/reminder-offset';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';
import { COMPACT_MAX_FONT_SCALE, FONT_FAMILIES } from '@/theme/typography';

import { Card } from '../ui/card';
import { FieldError } from '../ui/field-message';
import { SectionHeader } from '../ui/section-header';
import { Text } from '../ui/text';
import { TextInput } from '../ui/text-input';

const WHEEL_HEIGHT = 128;
const CONTROL_HEIGHT = 54;

interface OffsetFieldProps {
  readonly value: OffsetInput;
  readonly onChange: (value: OffsetInput) => void;
  readonly error: string | null;
  readonly autoFocus?: boolean;
}

/** A number and a unit. The system draws the unit picker: a wheel on iOS, a menu on Android. */
export function OffsetField({ value, onChange, error, autoFocus }: OffsetFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const amountInputRef = useRef<NativeTextInput>(null);

  /** Typing must replace the amount, and iOS ignores `selectTextOnFocus` under `autoFocus`. */
  function selectAmount(): void {
    if (Platform.OS === 'ios') amountInputRef.current?.setSelection(0, value.amountText.length);
  }

  return (
    <>
      <SectionHeader title="Remind me" />
      <Card style={styles.card}>
        <TextInput
          ref={amountInputRef}
          label="Amount"
          value={value.amountText}
          onChangeText={(amountText) => onChange({ ...value, amountText })}
          variant="sheetTitle"
          inputMode="decimal"
          autoFocus={autoFocus}
          onFocus={selectAmount}
          selectTextOnFocus
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={[styles.amount, error !== null && styles.invalidAmount]}
        />
        <View style={[styles.unit, Platform.OS !== 'ios' && styles.menuFrame]}>
          <Picker
            accessibilityLabel="Unit"
            mode="dropdown"
            selectedValue={value.unit}
            onValueChange={(unit) => onChange({ ...value, unit })}
            dropdownIconColor={colors.mutedText}
            style={styles.picker}
            itemStyle={styles.wheelItem}
          >
            {OFFSET_UNITS.map((unit) => (
              <Picker.Item key={unit} label={unit} value={unit} />
            ))}
          </Picker>
        </View>
        <Text color="mutedText" isCompact>
          before
        </Text>
      </Card>
      {error !== null && <FieldError message={error} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
  },
  amount: {
    width: 76,
    height: CONTROL_HEIGHT,
    textAlign: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.accent.solid,
  },
  invalidAmount: { borderColor: colors.overdue.solid },
  unit: { flex: 1 },
  menuFrame: { borderRadius: RADIUS.control, backgroundColor: colors.fill },
  picker: { minHeight: CONTROL_HEIGHT, color: colors.text },
  wheelItem: {
    height: WHEEL_HEIGHT,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 17,
  },
}));
