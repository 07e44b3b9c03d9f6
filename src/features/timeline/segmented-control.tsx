import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabList } from '@/components/ui/tab-list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount, formatInteger } from '@/domain/text/number-format';
import type { Task } from '@/domain/types';
import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

export type Segment = Task['status'];

interface SegmentedControlProps {
  readonly segment: Segment;
  readonly onChange: (segment: Segment) => void;
  readonly openCount: number;
  readonly doneCount: number;
}

export function SegmentedControl({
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
    <TabList style={styles.tabs}>
      <View style={styles.track} />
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
            variant="caption"
            weight="semibold"
            color={value === segment ? 'text' : 'mutedText'}
            isCompact
          >
            {label}
          </Text>
          {count > 0 && (
            <Text variant="caption" weight="medium" color="mutedText" isTabular isCompact>
              {formatInteger(count)}
            </Text>
          )}
        </Touchable>
      ))}
    </TabList>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', paddingHorizontal: 3 },
  // The track is lower than the touch targets that it holds.
  track: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  segmentTarget: { flexGrow: 1 },
  segment: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: RADIUS.round,
  },
  selectedSegment: {
    backgroundColor: colors.elevatedSurface,
    boxShadow: `0 1px 2px -1px ${colors.shadow}`,
  },
}));
