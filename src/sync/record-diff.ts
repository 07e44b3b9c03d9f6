/** Compares record sets in batches. Records that are equal, or were compared before, cost a lookup. */
import { forEachBatch, mapInBatches } from '@/domain/batches';
import { holdsRemovedText, mergePresetRecord, mergeTaskRecord } from '@/domain/records/merge';
import { getRecordLine } from '@/domain/records/sync-document';
import type { RecordSet, SyncRecord } from '@/domain/types';

type MergePair<T> = (local: T, remote: T) => T;

/** Records and their lists are immutable, so the entries of these caches stay true. */
const indexesByList = new WeakMap<readonly SyncRecord[], ReadonlyMap<string, SyncRecord>>();
const containersByRecord = new WeakMap<SyncRecord, WeakSet<SyncRecord>>();

async function indexById<T extends SyncRecord>(
  records: readonly T[],
  signal: AbortSignal,
): Promise<ReadonlyMap<string, T>> {
  const cachedIndex = indexesByList.get(records);
  if (cachedIndex) return cachedIndex as ReadonlyMap<string, T>;
  const recordsById = new Map<string, T>();
  await forEachBatch(
    records,
    (batch) => batch.forEach((record) => recordsById.set(record.id, record)),
    signal,
  );
  indexesByList.set(records, recordsById);
  return recordsById;
}

function isEqualRecord(left: SyncRecord, right: SyncRecord | undefined): boolean {
  return left === right || (right !== undefined && getRecordLine(left) === getRecordLine(right));
}

/** Returns whether merging `candidate` into `base` would change nothing. */
function containsRecord<T extends SyncRecord>(
  base: T,
  candidate: T,
  mergePair: MergePair<T>,
): boolean {
  const containers = containersByRecord.get(candidate) ?? new WeakSet();
  if (containers.has(base)) return true;
  if (mergePair(base, candidate) !== base) return false;
  containersByRecord.set(candidate, containers.add(base));
  return true;
}

async function filterMissingRecords<T extends SyncRecord>(
  candidates: readonly T[],
  baseLists: readonly (readonly T[])[],
  mergePair: MergePair<T>,
  signal: AbortSignal,
): Promise<T[]> {
  const baseIndexes: ReadonlyMap<string, T>[] = [];
  for (const baseList of baseLists) baseIndexes.push(await indexById(baseList, signal));

  function isMissing(candidate: T): boolean {
    if (baseIndexes.some((index) => isEqualRecord(candidate, index.get(candidate.id))))
      return false;
    const versions = baseIndexes.flatMap((index) => index.get(candidate.id) ?? []);
    if (versions.length === 0) return true;
    const base = versions.reduce((merged, version) => mergePair(merged, version));
    return !containsRecord(base, candidate, mergePair);
  }
  return mapInBatches(candidates, (batch) => batch.filter(isMissing), signal);
}

/** Returns the records of `candidateSet` that hold something which `baseSets` together lack. */
export async function findMissingRecords(
  candidateSet: RecordSet,
  baseSets: readonly RecordSet[],
  signal: AbortSignal,
): Promise<RecordSet> {
  const taskLists = baseSets.map(({ tasks }) => tasks);
  const presetLists = baseSets.map(({ presets }) => presets);
  return {
    tasks: await filterMissingRecords(candidateSet.tasks, taskLists, mergeTaskRecord, signal),
    presets: await filterMissingRecords(
      candidateSet.presets,
      presetLists,
      mergePresetRecord,
      signal,
    ),
  };
}

export function hasRecords({ tasks, presets }: RecordSet): boolean {
  return tasks.length + presets.length > 0;
}

/** Returns the records of `earlierSet` that hold text which `currentSet` has since removed. */
export async function findRemovedText(
  earlierSet: RecordSet,
  currentSet: RecordSet,
  signal: AbortSignal,
): Promise<RecordSet> {
  async function filterRecords<T extends SyncRecord>(
    earlierRecords: readonly T[],
    currentRecords: readonly T[],
  ): Promise<T[]> {
    const currentRecordsById = await indexById(currentRecords, signal);
    function hasRemovedText(earlier: T): boolean {
      const current = currentRecordsById.get(earlier.id) ?? earlier;
      return current !== earlier && holdsRemovedText(earlier, current);
    }
    return mapInBatches(earlierRecords, (batch) => batch.filter(hasRemovedText), signal);
  }

  return {
    tasks: await filterRecords(earlierSet.tasks, currentSet.tasks),
    presets: await filterRecords(earlierSet.presets, currentSet.presets),
  };
}
