/**
 * Notes and details are multi-value registers. Every write has an id, and a version vector says
 * which writes a record has seen. The latest write is the field's value. Any other write stays as
 * a conflict until a record that has seen it drops it.
 */
import { compareValues } from './compare-values';

/** A writer numbers its writes to one field in ascending order. */
interface WriteId {
  readonly writerId: string;
  readonly sequence: number;
}

export interface Writer {
  /** No two running apps may share one, or their concurrent edits would look sequential. */
  readonly writerId: string;
  /** It must exceed the writer's earlier sequences, which a record forgets with its tombstone. */
  readonly minSequence?: number;
}

export interface TextWrite<Value> {
  readonly writeId: WriteId;
  readonly stamp: number;
  readonly value: Value;
}

export interface TextHistory<Value> {
  /** The write that is the field's value. It is null for a generated value, which never conflicts. */
  readonly writeId: WriteId | null;
  /** The highest sequence seen of each writer. */
  readonly versionVector: Readonly<Record<string, number>>;
  /** Ordered by `writeId`. */
  readonly conflicts: readonly TextWrite<Value>[];
}

export interface TextRegister<Value> {
  readonly value: Value;
  readonly stamp: number;
  readonly history: TextHistory<Value>;
}

export const GENERATED_HISTORY: TextHistory<never> = {
  writeId: null,
  versionVector: {},
  conflicts: [],
};

export function formatWriteId({ writerId, sequence }: WriteId): string {
  return `${writerId}:${sequence}`;
}

function getSeenSequence(history: TextHistory<unknown>, writerId: string): number {
  return Object.hasOwn(history.versionVector, writerId)
    ? (history.versionVector[writerId] ?? 0)
    : -1;
}

function isSameWrite(left: WriteId | null, right: WriteId | null): boolean {
  return left?.writerId === right?.writerId && left?.sequence === right?.sequence;
}

function sortWrites<Value>(writes: TextWrite<Value>[]): TextWrite<Value>[] {
  return writes.sort((left, right) => compareValues(left.writeId, right.writeId));
}

export function listWrites<Value>({
  value,
  stamp,
  history,
}: TextRegister<Value>): TextWrite<Value>[] {
  const { writeId, conflicts } = history;
  return writeId ? [{ writeId, stamp, value }, ...conflicts] : [...conflicts];
}

function addWriteId<Value>(
  history: TextHistory<Value>,
  { writerId, minSequence = 0 }: Writer,
): { writeId: WriteId; versionVector: Record<string, number> } {
  const sequence = Math.max(getSeenSequence(history, writerId) + 1, minSequence);
  return {
    writeId: { writerId, sequence },
    versionVector: { ...history.versionVector, [writerId]: sequence },
  };
}

/** Returns the history of a field's first write. */
export function createHistory(writeId: WriteId): TextHistory<never> {
  return { writeId, versionVector: { [writeId.writerId]: writeId.sequence }, conflicts: [] };
}

/** Returns the history after a new value. It replaces the earlier writes for which `wasSeen` holds. */
export function recordWrite<Value>(
  register: TextRegister<Value>,
  writer: Writer,
  wasSeen: (value: Value) => boolean,
): TextHistory<Value> {
  const conflicts = listWrites(register).filter(({ value }) => !wasSeen(value));
  return { ...addWriteId(register.history, writer), conflicts: sortWrites(conflicts) };
}

/** Adds `value` as a conflict that no device has seen, whatever its age. */
export function addConflict<Value>(
  history: TextHistory<Value>,
  writer: Writer,
  { value, stamp }: Pick<TextWrite<Value>, 'value' | 'stamp'>,
): TextHistory<Value> {
  const { writeId, versionVector } = addWriteId(history, writer);
  const conflicts = sortWrites([...history.conflicts, { writeId, stamp, value }]);
  return { writeId: history.writeId, versionVector, conflicts };
}

/** Returns whether `register` has seen the write with `writeId` and no longer holds it. */
export function hasDroppedWrite<Value>(register: TextRegister<Value>, writeId: WriteId): boolean {
  const { history } = register;
  return (
    getSeenSequence(history, writeId.writerId) >= writeId.sequence &&
    !isSameWrite(history.writeId, writeId) &&
    !history.conflicts.some((conflict) => isSameWrite(conflict.writeId, writeId))
  );
}

/** Orders as `mergeFields` does, so that the history names the value that it chose. */
function compareRegisters<Value>(left: TextRegister<Value>, right: TextRegister<Value>): number {
  return (
    left.stamp - right.stamp ||
    compareValues(left.value, right.value) ||
    compareValues(left.history.writeId, right.history.writeId)
  );
}

/** Returns `local.history` when `remote` adds nothing to it. */
export function mergeHistories<Value>(
  local: TextRegister<Value>,
  remote: TextRegister<Value>,
): TextHistory<Value> {
  if (compareValues(local.history, remote.history) === 0) return local.history;

  const { writeId } = (compareRegisters(local, remote) >= 0 ? local : remote).history;
  const versionVector = { ...local.history.versionVector };
  for (const [writerId, sequence] of Object.entries(remote.history.versionVector)) {
    versionVector[writerId] = Math.max(sequence, getSeenSequence(local.history, writerId));
  }

  const conflictsById = new Map<string, TextWrite<Value>>();
  for (const write of [...listWrites(local), ...listWrites(remote)]) {
    const isDropped =
      hasDroppedWrite(local, write.writeId) || hasDroppedWrite(remote, write.writeId);
    if (isDropped || isSameWrite(write.writeId, writeId)) continue;
    const id = formatWriteId(write.writeId);
    const duplicate = conflictsById.get(id);
    if (!duplicate || compareValues(write, duplicate) > 0) conflictsById.set(id, write);
  }

  const history = { writeId, versionVector, conflicts: sortWrites([...conflictsById.values()]) };
  return compareValues(history, local.history) === 0 ? local.history : history;
}
