import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Text } from './text';

interface SectionHeaderProps {
  readonly title: string;
  /** Shown at the end of the line, such as "3 of 5". */
  readonly detail?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="overline" color="mutedText">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="overline" color="mutedText">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
