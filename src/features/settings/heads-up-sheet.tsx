import { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimePicker } from '@/components/deadline-picker/time-picker';
import { type SheetOptions, useOverlays } from '@/components/overlay/overlay-context';
import {
  SheetHeader,
  useMaxSheetContentHeight,
  useSheetPadding,
} from '@/components/overlay/sheet-content';
import { Button } from '@/components/ui/button';
import { DEFAULT_HEADS_UP_TIME } from '@/domain/records/device-schemas';
import { useActions, useAppState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { SPACING } from '@/theme/metrics';

export const HEADS_UP_TITLE = 'Morning heads-up';
const COMMON_TIMES = ['06:00', '07:00', '08:00', '09:00'];
const EXPLANATION = 'One summary of what’s due, overdue or coming up. Quiet days get none.';

export function createHeadsUpSheet(): SheetOptions {
  return { label: HEADS_UP_TITLE, content: <HeadsUpSheet />, isContentPanDisabled: true };
}

function HeadsUpSheet(): ReactElement {
  const actions = useActions();
  const { closeSheet } = useOverlays();
  const { isLargeText } = useTheme();
  const padding = useSheetPadding();
  const maxHeight = useMaxSheetContentHeight();
  const region = useAppState((state) => state.region);
  const storedTime = useAppState((state) => state.settings.headsUpTime);
  // The buttons keep their labels while the sheet closes.
  const [wasOn] = useState(storedTime !== null);
  const [time, setTime] = useState(storedTime ?? DEFAULT_HEADS_UP_TIME);

  function saveTime(headsUpTime: string | null): void {
    actions.updateSettings({ headsUpTime });
    closeSheet();
  }

  return (
    <BottomSheetView style={[padding, { maxHeight }]}>
      {/* A sheet with a wheel cannot scroll, so large text leaves no room for the explanation. */}
      <SheetHeader title={HEADS_UP_TITLE} message={isLargeText ? undefined : EXPLANATION} />
      <TimePicker time={time} onChange={setTime} region={region} commonTimes={COMMON_TIMES} />
      <View style={styles.buttons}>
        {wasOn && (
          <Button
            label="Turn off"
            variant="secondary"
            onPress={() => saveTime(null)}
            style={styles.button}
          />
        )}
        <Button
          label={wasOn ? 'Set time' : 'Turn on'}
          onPress={() => saveTime(time)}
          style={styles.button}
        />
      </View>
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.lg },
  button: { flex: 1 },
});
