/** The state of a fresh install. */
import * as S from 'sury';

import { settingsSchema } from './records/device-schemas';
import { createPresetRecord } from './records/preset-edits';
import { createStamp } from './records/stamps';
import type { FocusState, ReminderPreset, Settings, SyncMetadata } from './types';

export const NO_FOCUS: FocusState = { taskId: null, startedAt: null };

export const DEFAULT_SETTINGS: Settings = S.parseOrThrow(settingsSchema, {});

export const INITIAL_SYNC_METADATA: SyncMetadata = { lastSyncAt: null, accountId: null };

/** Fixed ids and the lowest stamp keep a second device from duplicating or restoring them. */
export const STARTER_PRESETS: readonly ReminderPreset[] = [
  { id: 'starter-1-day', label: '1 day before', offsetMinutes: 1440, isDefault: true },
  { id: 'starter-2-hours', label: '2 hours before', offsetMinutes: 120, isDefault: true },
  { id: 'starter-1-week', label: '1 week before', offsetMinutes: 10_080, isDefault: false },
  { id: 'starter-at-deadline', label: 'At deadline', offsetMinutes: 0, isDefault: true },
].map((preset, sortOrder) =>
  createPresetRecord({ ...preset, sortOrder }, createStamp('migrated', 0)),
);
