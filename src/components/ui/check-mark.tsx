import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';

import { Icon } from './icon';

export const CHECK_MARK_SIZE = 22;
export const CHECK_MARK_RADIUS = 7;

/** The box of a checkbox. The control around it carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon name="check" size={15} color="onAccent" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CHECK_MARK_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.mutedText,
  },
  checkedBox: { borderColor: colors.accent.solid, backgroundColor: colors.accent.solid },
}));
