import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ForegroundName } from '@/theme/colors';
import { MIN_TOUCH_TARGET, RADIUS } from '@/theme/metrics';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
  readonly iconSize?: number;
  readonly color?: ForegroundName;
  /** Set on a control that is meant to be pressed several times in a row. */
  readonly isRepeatable?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  iconSize = 20,
  color,
  isRepeatable,
}: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} isRepeatable={isRepeatable} style={styles.button}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
