/** The state of a fresh install. */
import { formatInstant } from './time/instant';
import type { FocusState, ReminderPreset, Settings } from './types';

export const NO_FOCUS: FocusState = { taskId: null, startedAt: null };

export const DEFAULT_SETTINGS: Settings = {
  syncEnabled: true,
  lastSyncAt: null,
  syncAccountId: null,
  hideDoneAfterDays: 30,
  zoneDisplay: 'device',
  isGestureHintDismissed: false,
};

/** Fixed ids and an epoch `updatedAt` keep a second device from duplicating or restoring them. */
export const STARTER_PRESETS: readonly ReminderPreset[] = [
  { id: 'starter-1-day', label: '1 day before', offsetMinutes: 1440, isDefault: true },
  { id: 'starter-2-hours', label: '2 hours before', offsetMinutes: 120, isDefault: true },
  { id: 'starter-1-week', label: '1 week before', offsetMinutes: 10_080, isDefault: false },
  { id: 'starter-at-deadline', label: 'At deadline', offsetMinutes: 0, isDefault: true },
].map((preset, sortOrder) => ({
  ...preset,
  sortOrder,
  updatedAt: formatInstant(0),
  deleted: false,
}));
