import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useCloseScreen } from '@/hooks/use-close-screen';
import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { IconButton } from './icon-button';
import { Text } from './text';
import { TextButton } from './text-button';
import { Touchable } from './touchable';

interface ModalHeaderProps {
  readonly title: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

export function ModalHeader({ title, leading, trailing }: ModalHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.leading}>{leading}</View>
      <Text role="heading" variant="modalTitle" isCompact isCentered style={styles.title}>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

export function BackButton(): ReactElement {
  const styles = useStyles();
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.backButton}>
      <IconButton label="Back" icon="back" iconSize={24} color="mutedText" onPress={closeScreen} />
    </View>
  );
}

export function CancelButton(): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <TextButton
      label="Cancel"
      variant="input"
      weight="regular"
      color="mutedText"
      isCompact
      onPress={closeScreen}
    />
  );
}

export function DoneButton(): ReactElement {
  const closeScreen = useCloseScreen();
  return <TextButton label="Done" variant="input" isCompact onPress={closeScreen} />;
}

export function SubmitButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().submitButton}>
      <Text weight="semibold" color="onAccent" isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_GUTTER,
  },
  leading: { flex: 1, minWidth: 72, alignItems: 'flex-start' },
  title: { flexShrink: 1 },
  trailing: { flex: 1, minWidth: 72, alignItems: 'flex-end' },
  backButton: { marginLeft: -SPACING.sm },
  submitButton: {
    minHeight: 36,
    justifyContent: 'center',
    minWidth: 72,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent.solid,
  },
}));
