import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { useMaxSheetContentHeight, useSheetPadding } from '../overlay/sheet-content';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

interface PickerSheetProps extends PropsWithChildren {
  /** The value that the button will set. */
  readonly summary: string;
  readonly summaryDetail?: string;
  readonly submitLabel: string;
  /** When null, the button is disabled. */
  readonly onSubmit: (() => void) | null;
}

/** The frame of a date or time sheet. It does not scroll, since a wheel cannot nest in a list. */
export function PickerSheet({
  summary,
  summaryDetail,
  submitLabel,
  onSubmit,
  children,
}: PickerSheetProps): ReactElement {
  const padding = useSheetPadding();
  const maxHeight = useMaxSheetContentHeight();

  return (
    <BottomSheetView style={[padding, { maxHeight }]}>
      {children}
      <View accessible aria-live="polite" style={styles.summary}>
        <Text variant="rowTitle" color={onSubmit ? 'text' : 'mutedText'} isCompact isTabular>
          {summary}
        </Text>
        {summaryDetail !== undefined && (
          <Text variant="caption" color="mutedText" isCompact isTabular>
            {summaryDetail}
          </Text>
        )}
      </View>
      <Button label={submitLabel} isDisabled={!onSubmit} onPress={() => onSubmit?.()} />
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 10,
  },
});
