import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createDateSheet } from '@/components/deadline-picker/date-sheet';
import { useOverlays } from '@/components/overlay/overlay-context';
import { SheetHeader, SheetScrollView } from '@/components/overlay/sheet-content';
import { Card, Divider } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ChoiceRow, NavigationRow } from '@/components/ui/list-row';
import { PillRow, ValuePill } from '@/components/ui/pill-row';
import { type FormatContext, formatDate } from '@/domain/time/date-format';
import { getZonedDate } from '@/domain/time/time-zone';
import type { RepeatInterval } from '@/domain/types';
import { SPACING } from '@/theme/metrics';

import { getEntryParts } from './deadline-entry';
import { useEditorState, usePickParts } from './editor-store';

const REPEAT_OPTIONS: readonly (RepeatInterval | null)[] = [
  null,
  { unit: 'week', interval: 1 },
  { unit: 'week', interval: 2 },
  { unit: 'month', interval: 1 },
  { unit: 'month', interval: 3 },
  { unit: 'month', interval: 12 },
];

function formatRepeat(repeatInterval: RepeatInterval | null): string {
  if (!repeatInterval) return 'Never';
  const { unit, interval } = repeatInterval;
  if (interval === 1) return unit === 'week' ? 'Weekly' : 'Monthly';
  return unit === 'month' && interval === 12 ? 'Yearly' : `Every ${interval} ${unit}s`;
}

/** The Repeat row, and under it the last date of a task that repeats. */
export function RepeatRows({ displayContext }: { displayContext: FormatContext }): ReactElement {
  const pickParts = usePickParts();
  const { openSheet, closeSheet } = useOverlays();
  const { date, timeZone, repeatInterval, endDate } = getEntryParts(
    useEditorState((state) => state.deadlineEntry),
  );

  function openEndDateSheet(): void {
    const minDate = date ?? getZonedDate(displayContext.nowMs, timeZone);
    openSheet(
      createDateSheet({
        label: 'Last date',
        initialDate: endDate !== null && endDate >= minDate ? endDate : null,
        minDate,
        timeZone,
        submitLabel: 'Set last date',
        onSubmit(selectedDate) {
          pickParts({ endDate: selectedDate });
          closeSheet();
        },
      }),
    );
  }

  return (
    <>
      <NavigationRow
        icon="repeat"
        title="Repeat"
        value={formatRepeat(repeatInterval)}
        onPress={() => openSheet({ label: 'Repeat', content: <RepeatSheet /> })}
      />
      {repeatInterval && <Divider />}
      {repeatInterval && endDate === null && (
        <NavigationRow
          icon="calendarCheck"
          title="Last date"
          value="None"
          onPress={openEndDateSheet}
        />
      )}
      {repeatInterval && endDate !== null && (
        <PillRow icon="calendarCheck" title="Last date">
          <View style={styles.endDate}>
            <View style={styles.endDatePill}>
              <ValuePill
                name="Last date"
                value={formatDate(endDate, displayContext)}
                onPress={openEndDateSheet}
              />
            </View>
            <IconButton
              label="Remove last date"
              icon="clear"
              color="mutedText"
              onPress={() => pickParts({ endDate: null })}
            />
          </View>
        </PillRow>
      )}
    </>
  );
}

function RepeatSheet(): ReactElement {
  const pickParts = usePickParts();
  const { closeSheet } = useOverlays();
  const selectedLabel = useEditorState((state) =>
    formatRepeat(getEntryParts(state.deadlineEntry).repeatInterval),
  );

  function selectInterval(repeatInterval: RepeatInterval | null): void {
    pickParts({ repeatInterval });
    closeSheet();
  }

  return (
    <SheetScrollView>
      <SheetHeader title="Repeat" message="The next one appears when this one is done or due." />
      <Card>
        {REPEAT_OPTIONS.map((option, index) => (
          <Fragment key={formatRepeat(option)}>
            {index > 0 && <Divider />}
            <ChoiceRow
              title={formatRepeat(option)}
              isSelected={formatRepeat(option) === selectedLabel}
              onPress={() => selectInterval(option)}
            />
          </Fragment>
        ))}
      </Card>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  endDate: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
  endDatePill: { flexShrink: 1 },
});
