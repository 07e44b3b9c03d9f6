import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ShiftOption } from '@/domain/tasks/shift-options';
import { useContentWidth } from '@/hooks/use-screen-metrics';
import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { SectionHeader } from '../ui/section-header';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const COLUMN_COUNT = 4;
/** The chip widths that "+15m" and "Tomorrow" need at the default text size. */
const MIN_WIDTHS = { short: 62, long: 78 };
const MAX_SHORT_LABEL_LENGTH = 4;

interface ShiftChipsProps {
  readonly title: string;
  readonly detail?: string;
  readonly options: readonly ShiftOption[];
  readonly isPrimary: boolean;
  readonly onSelect: (option: ShiftOption) => void;
}

/** One titled row of choices, each with the deadline that it leads to. It wraps to two columns. */
export function ShiftChips({
  title,
  detail,
  options,
  isPrimary,
  onSelect,
}: ShiftChipsProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const rowWidth = useContentWidth() - 2 * SCREEN_GUTTER;
  const columnWidth = (rowWidth - (COLUMN_COUNT - 1) * SPACING.sm) / COLUMN_COUNT;
  const hasLongLabel = options.some(({ label }) => label.length > MAX_SHORT_LABEL_LENGTH);
  const fitsOneRow = columnWidth >= MIN_WIDTHS[hasLongLabel ? 'long' : 'short'] * fontScale;

  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <View style={styles.chips}>
        {options.map((option) => (
          <Touchable
            key={option.label}
            label={[option.description, option.resultText, option.taskZoneText]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onSelect(option)}
            targetStyle={fitsOneRow ? styles.quarterWidth : styles.halfWidth}
            style={[styles.chip, isPrimary && styles.primaryChip]}
          >
            <Text
              weight="semibold"
              color={isPrimary ? 'accent' : 'text'}
              isCentered
              style={styles.label}
            >
              {option.label}
            </Text>
            <Text variant="caption" color="mutedText" isCentered style={styles.result}>
              {option.resultText}
            </Text>
            {option.taskZoneText !== null && (
              <Text variant="footnote" weight="regular" color="mutedText" isCentered>
                {option.taskZoneText}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  quarterWidth: { flexGrow: 1, flexBasis: '20%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  chip: {
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  primaryChip: { backgroundColor: colors.accent.tint },
  label: { letterSpacing: -0.1 },
  result: { fontSize: 12 },
}));
