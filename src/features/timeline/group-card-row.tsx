import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/card';

export interface CardPosition {
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** One row's part of its group's card. Its top border is the divider from the row above. */
export function GroupCardRow({
  isFirst,
  isLast,
  style,
  ...viewProps
}: CardPosition & ViewProps): ReactElement {
  return (
    <Card
      {...viewProps}
      style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow, style]}
    />
  );
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
