import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ROW_PRESS_DELAY_MS, Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/hooks/use-theme';
import { CARD_PADDING } from '@/theme/metrics';

const BOX_SIZE = 22;
const BOX_RADIUS = 7;
export const CHECKBOX_TARGET_WIDTH = CARD_PADDING + BOX_SIZE + 10;

interface RowCheckboxProps {
  readonly label: string;
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

/** Its target is as tall as the row beside it. */
export function RowCheckbox({ label, isChecked, onPress }: RowCheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      unstable_pressDelay={ROW_PRESS_DELAY_MS}
      onPress={onPress}
      targetStyle={styles.target}
      style={styles.surface}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" size={15} color="onAccent" strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { width: CHECKBOX_TARGET_WIDTH, paddingLeft: CARD_PADDING },
  surface: { width: BOX_SIZE, borderRadius: BOX_RADIUS },
  box: {
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BOX_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.mutedText,
  },
  checkedBox: { borderColor: colors.accent.solid, backgroundColor: colors.accent.solid },
}));
