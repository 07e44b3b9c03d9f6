import type { ReactElement } from 'react';

import { Card, Divider } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { formatCount } from '@/domain/text/number-format';
import { formatTime } from '@/domain/time/date-format';
import type { Region } from '@/domain/types';
import { useAppState } from '@/hooks/use-runtime';

import { type Option, OptionRow } from './option-row';

const ARCHIVE_OPTIONS: readonly Option<'hideDoneAfterDays'>[] = [
  ...[1, 7, 30, 90].map((dayCount) => ({
    value: dayCount,
    label: `After ${formatCount(dayCount, 'day')}`,
  })),
  { value: null, label: 'Never' },
];

/** Each caption is an example of a deadline line. */
function listZoneDisplayOptions(region: Region): Option<'zoneDisplay'>[] {
  const deviceTime = formatTime('17:00', region);
  const taskTime = formatTime('23:00', region);
  return [
    { value: 'device', label: 'My time zone', caption: `Thu ${deviceTime} · ${taskTime} Berlin` },
    {
      value: 'task',
      label: 'Task’s time zone',
      caption: `Thu ${taskTime} Berlin · ${deviceTime} local`,
    },
  ];
}

export function TimelineSection(): ReactElement {
  const region = useAppState((state) => state.region);
  return (
    <>
      <SectionHeader title="Timeline" />
      <Card>
        <OptionRow
          settingName="zoneDisplay"
          options={listZoneDisplayOptions(region)}
          icon="timeZone"
          title="Show first"
          explanation="A deadline in another time zone shows both times."
        />
        <Divider />
        <OptionRow
          settingName="hideDoneAfterDays"
          options={ARCHIVE_OPTIONS}
          icon="archive"
          title="Archive done tasks"
          explanation="Archived tasks are hidden under Done, never deleted."
        />
      </Card>
    </>
  );
}
