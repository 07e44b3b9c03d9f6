import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

import type { DialogItem } from './overlay-context';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function DialogItems({ items }: { readonly items: readonly DialogItem[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map(({ icon, text, isWarning }) => (
        <View key={text} accessible role="listitem" style={styles.item}>
          <Icon name={icon} size={16} color={isWarning ? 'near' : 'accent'} />
          <Text variant="caption" weight="medium" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: {
    gap: SPACING.sm,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
}));
