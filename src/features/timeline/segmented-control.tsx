import { memo, type ReactElement } from 'react';

import { TabList } from '@/components/ui/tab-list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount, formatInteger } from '@/domain/text/number-format';
import type { Task } from '@/domain/types';
import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

export type Segment = Task['status'];

interface SegmentedControlProps {
  readonly segment: Segment;
  readonly onChange: (segment: Segment) => void;
  readonly openCount: number;
  readonly doneCount: number;
}

export const SegmentedControl = memo(function SegmentedControl({
  segment,
  onChange,
  openCount,
  doneCount,
}: SegmentedControlProps): ReactElement {
  const styles = useStyles();
  const options = [
    { value: 'open', label: 'Open', count: openCount },
    { value: 'done', label: 'Done', count: doneCount },
  ] as const;

  return (
    <TabList style={styles.track}>
      {options.map(({ value, label, count }) => (
        <Touchable
          key={value}
          label={`${label}, ${formatCount(count, 'task')}`}
          role="tab"
          aria-selected={value === segment}
          onPress={() => onChange(value)}
          targetStyle={styles.segmentTarget}
          style={[styles.segment, value === segment && styles.selectedSegment]}
        >
          <Text
            variant="chip"
            weight="semibold"
            color={value === segment ? 'text' : 'mutedText'}
            isCompact
          >
            {label}
          </Text>
          {count > 0 && (
            <Text variant="chip" color="mutedText" isTabular isCompact>
              {formatInteger(count)}
            </Text>
          )}
        </Touchable>
      ))}
    </TabList>
  );
});

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: SCREEN_GUTTER,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  segmentTarget: { flex: 1 },
  segment: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  selectedSegment: {
    backgroundColor: colors.elevatedSurface,
    boxShadow: `0 1px 2px -1px ${colors.shadow}`,
  },
}));
