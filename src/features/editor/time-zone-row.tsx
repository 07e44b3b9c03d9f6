import { memo, type ReactElement } from 'react';

import { ChoiceRow, ListRow } from '@/components/ui/list-row';
import { type FormatContext, formatSecondaryTime } from '@/domain/time/date-format';
import { formatInstant } from '@/domain/time/instant';
import { getOffsetMinutes, getWallClock, isKnownZone } from '@/domain/time/time-zone';
import { formatUtcOffset } from '@/domain/zones/zone-ids';
import type { TimeZoneOption } from '@/domain/zones/zone-search';

interface TimeZoneRowProps {
  readonly option: TimeZoneOption;
  readonly isSelected: boolean;
  readonly displayContext: FormatContext;
  readonly onSelect: (timeZone: string) => void;
}

/** A zone with its current offset and time. */
export const TimeZoneRow = memo(function TimeZoneRow({
  option,
  isSelected,
  displayContext,
  onSelect,
}: TimeZoneRowProps): ReactElement {
  const { id, name } = option;
  const { nowMs, region } = displayContext;
  if (!isKnownZone(id))
    return <ListRow title={name} subtitle="Not available until this device is updated" />;

  const nowUtc = formatInstant(nowMs);
  const description = id === region.timeZone ? 'This device' : option.description;
  const offset = formatUtcOffset(getOffsetMinutes(nowMs, id));
  return (
    <ChoiceRow
      title={name}
      subtitle={name.startsWith('UTC') ? description : `${description} · ${offset}`}
      value={formatSecondaryTime(
        getWallClock(nowUtc, id),
        getWallClock(nowUtc, region.timeZone),
        region,
      )}
      isSelected={isSelected}
      onPress={() => onSelect(id)}
    />
  );
});
