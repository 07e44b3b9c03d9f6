import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useActions } from '@/hooks/use-runtime';
import { SPACING } from '@/theme/metrics';

import { CARD_LEFT } from './timeline-layout';

export function GestureHint(): ReactElement {
  const actions = useActions();
  return (
    <View style={styles.hint}>
      <Icon name="swipe" size={16} color="accent" />
      <Text variant="caption" color="mutedText" style={styles.text}>
        Swipe to move it. Hold for more.
      </Text>
      <IconButton
        label="Dismiss hint"
        icon="close"
        iconSize={16}
        color="mutedText"
        onPress={() => actions.updateSettings({ isGestureHintDismissed: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
    paddingLeft: CARD_LEFT + 2,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1 },
});
