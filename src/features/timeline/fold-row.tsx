import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatInteger } from '@/domain/text/number-format';
import { CARD_PADDING, MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { GroupCardRow } from './group-card-row';
import { CARD_LEFT } from './timeline-layout';

interface FoldRowProps {
  readonly olderTaskCount: number;
  readonly isExpanded: boolean;
  readonly onExpandedChange: (isExpanded: boolean) => void;
}

/** The first row of a long Overdue card. */
export function FoldRow({
  olderTaskCount,
  isExpanded,
  onExpandedChange,
}: FoldRowProps): ReactElement {
  const count = formatInteger(olderTaskCount);
  const label = isExpanded ? `Hide ${count} older` : `Show ${count} older`;
  return (
    <GroupCardRow isFirst isLast={false} style={styles.card}>
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
        isInRow
        style={styles.row}
      >
        <Text variant="chip" weight="semibold" color="accent" style={styles.label}>
          {label}
        </Text>
        <Icon name={isExpanded ? 'collapse' : 'expand'} size={16} color="accent" />
      </Touchable>
    </GroupCardRow>
  );
}

const styles = StyleSheet.create({
  card: { marginLeft: CARD_LEFT, marginRight: SCREEN_GUTTER },
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
