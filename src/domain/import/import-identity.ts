/** How a later import recognizes a task and tells whether its source has moved it. */
import { v5 as createNameBasedUuid } from 'uuid';

import type { ImportedReading } from './import-result';
import { getDatePart, joinWallClock } from '../time/wall-clock';

/** Changing this value would make every earlier import look new. */
const IMPORT_NAMESPACE = '6f0c1d52-8a3e-4b79-9d41-27e5c0b8a916';

/**
 * Returns the same UUID for `keyParts` on every device. Whatever they contain, it is safe in a
 * storage key and a link, and is never mistaken for the id of a repeat's occurrence.
 */
export function deriveTaskId(...keyParts: readonly string[]): string {
  // JSON escapes lone surrogates, which uuid cannot encode.
  return createNameBasedUuid(JSON.stringify(keyParts), IMPORT_NAMESPACE);
}

/**
 * Returns what the source says, as the instant to store in `Task.importedDeadlineUtc`. A missing
 * zone counts as UTC and a missing time as midnight, so that travel never looks like a move.
 */
export function getSourceDeadlineUtc(reading: ImportedReading): string {
  const { deadlineUtc, wallClock, hasOwnTime, hasOwnZone } = reading;
  if (hasOwnTime && hasOwnZone) return deadlineUtc;
  return `${hasOwnTime ? wallClock : joinWallClock(getDatePart(wallClock), '00:00')}:00.000Z`;
}
