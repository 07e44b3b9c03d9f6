/**
 * A stamp orders the writes to one field: first by the kind of write, then by time. It is the
 * kind's base plus milliseconds since the epoch, so stamps compare as numbers.
 */
import { formatClampedInstant } from '../time/instant';

/** Values that the app generates lose to those from version 1, and both lose to a user's edit. */
const STAMP_BASES = { generated: 1e15, migrated: 2e15, edited: 3e15 } as const;
const STAMP_BASE_INTERVAL = 1e15;

type StampKind = keyof typeof STAMP_BASES;

/** The stamp of something that has never been written. */
export const NO_STAMP = 0;
/** The lowest stamp that beats every generated one. */
export const MIN_USER_STAMP = STAMP_BASES.migrated;

export function createStamp(kind: StampKind, timeMs: number): number {
  return STAMP_BASES[kind] + Math.max(timeMs, 0);
}

/** Returns a stamp that exceeds `previousStamp` even when the clock is behind. */
export function getNextStamp(kind: StampKind, previousStamp: number, nowMs: number): number {
  return Math.max(createStamp(kind, nowMs), previousStamp + 1);
}

export function getStampTimeMs(stamp: number): number {
  return stamp % STAMP_BASE_INTERVAL;
}

export function getStampInstant(stamp: number): string {
  return formatClampedInstant(getStampTimeMs(stamp));
}

export function isGeneratedStamp(stamp: number): boolean {
  return stamp < MIN_USER_STAMP;
}
