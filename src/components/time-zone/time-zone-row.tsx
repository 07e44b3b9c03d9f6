import type { ReactElement } from 'react';

import { type FormatContext, formatSecondaryTime } from '@/domain/time/date-format';
import { formatInstant } from '@/domain/time/instant';
import { getWallClock, isKnownZone } from '@/domain/time/time-zone';
import type { TimeZoneOption } from '@/domain/zones/zone-search';

import { formatOffsetAt } from './zone-format';
import { ChoiceRow, ListRow } from '../ui/list-row';

interface TimeZoneRowProps {
  readonly option: TimeZoneOption;
  readonly isSelected: boolean;
  readonly wallClock: string | null;
  readonly displayContext: FormatContext;
  readonly onSelect: (timeZone: string) => void;
}

/** A zone with its offset at `wallClock`, and its current time. */
export function TimeZoneRow({
  option,
  isSelected,
  wallClock,
  displayContext: { nowMs, region },
  onSelect,
}: TimeZoneRowProps): ReactElement {
  const { id, name } = option;
  if (!isKnownZone(id))
    return <ListRow title={name} subtitle="Not available until this device is updated" />;

  const nowUtc = formatInstant(nowMs);
  const description = id === region.timeZone ? 'This device' : option.description;
  const offset = formatOffsetAt(id, wallClock, nowMs);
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
}
