import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { UserText } from '@/components/ui/text';
import { ROW_PRESS_DELAY_MS, Touchable } from '@/components/ui/touchable';
import { splitLinks } from '@/domain/text/text-links';
import { createStylesHook } from '@/hooks/use-theme';
import { CARD_PADDING, MIN_TOUCH_TARGET, SPACING } from '@/theme/metrics';

import { LinkButtons } from './link-buttons';

interface StepRowProps {
  readonly text: string;
  readonly isDone: boolean;
  readonly onPress: () => void;
}

export function StepRow({ text, isDone, onPress }: StepRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        label={text}
        role="checkbox"
        aria-checked={isDone}
        onPress={onPress}
        unstable_pressDelay={ROW_PRESS_DELAY_MS}
        targetStyle={styles.flexible}
        style={styles.content}
      >
        <View style={[styles.box, isDone && styles.checkedBox]}>
          {isDone && <Icon name="check" size={14} strokeWidth={3} color="onAccent" />}
        </View>
        <UserText color={isDone ? 'mutedText' : 'text'} style={styles.flexible}>
          {text}
        </UserText>
      </Touchable>
      <LinkButtons segments={splitLinks(text)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  content: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.decorativeIcon,
  },
  checkedBox: { borderColor: colors.accent.solid, backgroundColor: colors.accent.solid },
}));
