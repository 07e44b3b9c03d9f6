import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/ui/check-mark';
import { UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { splitLinks } from '@/domain/text/text-links';
import { CARD_PADDING, MIN_TOUCH_TARGET, SPACING } from '@/theme/metrics';

import { LinkButtons } from './link-buttons';

interface StepRowProps {
  readonly text: string;
  readonly isDone: boolean;
  readonly onPress: () => void;
}

export function StepRow({ text, isDone, onPress }: StepRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        label={text}
        role="checkbox"
        aria-checked={isDone}
        onPress={onPress}
        isInRow
        targetStyle={styles.flexible}
        style={styles.content}
      >
        <CheckMark isChecked={isDone} />
        <UserText color={isDone ? 'mutedText' : 'text'} style={styles.flexible}>
          {text}
        </UserText>
      </Touchable>
      <LinkButtons segments={splitLinks(text)} />
    </View>
  );
}

const styles = StyleSheet.create({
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
});
