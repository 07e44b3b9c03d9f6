import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CHECK_MARK_RADIUS, CHECK_MARK_SIZE, CheckMark } from '@/components/ui/check-mark';
import { Touchable } from '@/components/ui/touchable';
import { CARD_PADDING } from '@/theme/metrics';

export const CHECKBOX_TARGET_WIDTH = CARD_PADDING + CHECK_MARK_SIZE + 10;

interface RowCheckboxProps {
  readonly label: string;
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

/** Its target is as tall as the row beside it. */
export function RowCheckbox({ label, isChecked, onPress }: RowCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      isInRow
      onPress={onPress}
      targetStyle={styles.target}
      style={styles.surface}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: CHECKBOX_TARGET_WIDTH, paddingLeft: CARD_PADDING },
  surface: { width: CHECK_MARK_SIZE, borderRadius: CHECK_MARK_RADIUS },
});
