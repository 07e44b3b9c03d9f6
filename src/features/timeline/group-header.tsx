import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

interface GroupHeaderProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  /** The left edge of the group's card. */
  readonly cardLeft: number;
}

/** `children` go at the end of the line. */
export function GroupHeader({
  title,
  subtitle,
  cardLeft,
  children,
}: GroupHeaderProps): ReactElement {
  return (
    <View style={[styles.header, { marginLeft: cardLeft }]}>
      <View accessible role="heading" style={styles.titles}>
        <Text variant="chip" weight="semibold">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="chip" weight="regular" color="mutedText">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
    marginRight: SCREEN_GUTTER,
    paddingHorizontal: 2,
    paddingTop: SPACING.md,
    paddingBottom: 6,
  },
  titles: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 7 },
});
