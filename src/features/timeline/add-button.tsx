import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/hooks/use-theme';
import { ADD_BUTTON_SIZE, RADIUS, SCREEN_GUTTER } from '@/theme/metrics';

/** The space that a list leaves at its end, so that its last row scrolls clear of the button. */
export const ADD_BUTTON_CLEARANCE = ADD_BUTTON_SIZE + 2 * SCREEN_GUTTER;

export function AddButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label="Add deadline"
      onPress={onPress}
      targetStyle={styles.target}
      style={styles.button}
    >
      <Icon name="add" size={26} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { position: 'absolute', right: SCREEN_GUTTER, bottom: SCREEN_GUTTER },
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent.solid,
    boxShadow: `0 6px 16px ${colors.accent.solid}55`,
  },
}));
