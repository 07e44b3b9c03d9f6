/** Upgrades values from earlier format versions. Storage, sync and backup all read through this. */
import * as S from 'sury';

import { createPresetStamps } from './preset-edits';
import { createStamp, MIN_USER_STAMP } from './stamps';
import { createTaskStamps } from './task-edits';
import { createHistory } from './text-history';
import { instantSchema } from './value-schemas';

export type ValueKind = 'task' | 'preset' | 'settings';

type JsonObject = Readonly<Record<string, unknown>>;

/** A migration does not validate. The current schema checks its result. */
type Migration = (kind: ValueKind, value: JsonObject) => JsonObject;

/** Version 1 did not record who wrote a text, so all of its devices count as one writer. */
const VERSION_1_WRITER_ID = 'v1';

function migrateFromVersion1(kind: ValueKind, value: JsonObject): JsonObject {
  if (kind === 'settings') {
    const { lastSyncAt = null, syncAccountId = null, ...settings } = value;
    return { settings, syncMetadata: { lastSyncAt, accountId: syncAccountId } };
  }

  const updatedAt = S.parseAsResult(instantSchema, value.updatedAt);
  if (!updatedAt.success) return value;
  const updatedAtMs = Math.max(Date.parse(updatedAt.value), 0);
  const stamp = createStamp('migrated', updatedAtMs);
  const deletionStamps = value.deleted ? { deleted: stamp, undeleted: MIN_USER_STAMP } : {};
  if (kind === 'preset')
    return { ...value, stamps: { ...createPresetStamps(stamp), ...deletionStamps } };

  const history = createHistory({ writerId: VERSION_1_WRITER_ID, sequence: updatedAtMs });
  return {
    ...value,
    repeat: null,
    importedDeadlineUtc: null,
    stamps: { ...createTaskStamps(stamp), ...deletionStamps },
    notesHistory: history,
    detailsHistory: history,
  };
}

/** The migration at index n upgrades version n + 1 to version n + 2. */
const MIGRATIONS: readonly Migration[] = [migrateFromVersion1];

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Returns `value`, which a document of `schemaVersion` held, in the current format. */
export function migrateValue(kind: ValueKind, value: unknown, schemaVersion: number): unknown {
  if (schemaVersion > MIGRATIONS.length || !isJsonObject(value)) return value;
  return MIGRATIONS.slice(schemaVersion - 1).reduce(
    (migratedValue, migrate) => migrate(kind, migratedValue),
    value,
  );
}
