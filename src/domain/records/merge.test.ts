import { listDetailsConflicts, listNotesConflicts, resolveConflicts } from './conflicts';
import { deleteRecord, removeContent, undeleteRecord } from './deletion';
import { parseTaskRecord } from './documents';
import { generateTask, withdrawTask } from './generated-tasks';
import { holdsRemovedText, mergePresets, mergeTaskRecord, mergeTasks } from './merge';
import { editPreset } from './preset-edits';
import { editTask, type TaskChanges } from './task-edits';
import {
  createPresetFixture,
  createTaskFixture,
  getInstantFromNow,
  NOW_MS,
} from '../../../test/support/fixtures';
import type { Task } from '../types';

const task = createTaskFixture({ notes: 'Outline' });
const DONE = { status: 'done', completedAt: getInstantFromNow(0) } as const;

function editOn(writerId: string, base: Task, changes: TaskChanges, delayMs = 0) {
  return editTask(base, changes, { writerId, nowMs: NOW_MS + delayMs });
}

function listMissingNotes(mergedTask: Task) {
  return listNotesConflicts(mergedTask).map(({ missingValue }) => missingValue);
}

function createConflictedTask() {
  return mergeTasks(
    editOn('a', task, { notes: 'Outline\nFrom A' }),
    editOn('b', task, { notes: 'Outline\nFrom B' }, 1),
  );
}

function readVersion1(changes: Partial<Task>) {
  const { stamps, notesHistory, detailsHistory, repeat, importedDeadlineUtc, ...fields } = task;
  return parseTaskRecord({ ...fields, ...changes }, 1) as Task;
}

describe('fields', () => {
  it('keeps edits of different fields', () => {
    const merged = mergeTasks(editOn('a', task, { notes: 'New' }), editOn('b', task, DONE, 1));

    expect(merged).toMatchObject({ notes: 'New', ...DONE });
  });

  it('takes a deadline together with its zone', () => {
    const moved = editOn('a', task, { deadlineUtc: getInstantFromNow(5), timeZone: 'Asia/Tokyo' });
    const shifted = editOn('b', task, { deadlineUtc: getInstantFromNow(9) }, 1);

    expect(mergeTasks(moved, shifted)).toMatchObject({
      deadlineUtc: shifted.deadlineUtc,
      timeZone: task.timeZone,
    });
  });

  it('lets an edit beat the value that it saw when the clock is behind', () => {
    const first = editOn('a', task, { title: 'First' }, 60_000);

    expect(mergeTasks(first, editOn('b', first, { title: 'Second' })).title).toBe('Second');
  });

  it('returns the local record when the remote one is a copy', () => {
    const local = createConflictedTask();

    expect(mergeTasks(local, JSON.parse(JSON.stringify(local)))).toBe(local);
  });

  it('does not undelete a preset that another device reordered', () => {
    const preset = createPresetFixture();
    const reordered = editPreset(preset, { sortOrder: 0 }, NOW_MS + 1);

    expect(mergePresets(deleteRecord(preset, NOW_MS), reordered).deleted).toBe(true);
  });
});

describe('conflicts', () => {
  it('keeps the earlier of two concurrent notes', () => {
    const merged = createConflictedTask();

    expect([merged.notes, listMissingNotes(merged)]).toEqual(['Outline\nFrom B', ['From A']]);
  });

  it('keeps the earlier of two concurrent details', () => {
    const room = { label: 'Room', value: '214' };
    const merged = mergeTasks(
      editOn('a', task, { details: [room] }),
      editOn('b', task, { details: [{ label: 'Code', value: 'B' }] }, 1),
    );

    expect(listDetailsConflicts(merged)).toMatchObject([{ missingValue: [room] }]);
  });

  it('raises none for equal values', () => {
    const merged = mergeTasks(editOn('a', task, { notes: 'X' }), editOn('b', task, { notes: 'X' }));

    expect(listMissingNotes(merged)).toEqual([]);
  });

  it('raises none when equal values are later replaced', () => {
    const merged = mergeTasks(editOn('a', task, { notes: 'X' }), editOn('b', task, { notes: 'X' }));

    expect(listMissingNotes(editOn('a', merged, { notes: 'Y' }))).toEqual([]);
  });

  it('raises none for edits made one after another', () => {
    const first = editOn('a', task, { notes: 'First' });

    expect(listMissingNotes(mergeTasks(first, editOn('b', first, { notes: 'Second' })))).toEqual(
      [],
    );
  });

  it('survives an edit of the notes', () => {
    const edited = editOn('b', createConflictedTask(), { notes: 'Rewritten' }, 2);

    expect(listMissingNotes(edited)).toEqual(['Outline\nFrom A']);
  });

  it('keeps text that arrived after the editor showed the notes', () => {
    const arrived = editOn('a', task, { notes: 'Outline\nFrom A' });

    const saved = editTask(arrived, { notes: 'Mine' }, { writerId: 'b', nowMs: NOW_MS }, task);

    expect(listMissingNotes(saved)).toEqual(['Outline\nFrom A']);
  });

  it('does not return after it was resolved', () => {
    const conflicted = createConflictedTask();
    const resolved = resolveConflicts(conflicted, [listNotesConflicts(conflicted)[0].id], NOW_MS);

    expect(JSON.stringify(mergeTasks(conflicted, resolved))).not.toContain('From A');
  });

  it('counts as removed text in a record from before it was resolved', () => {
    const conflicted = createConflictedTask();
    const resolved = resolveConflicts(conflicted, [listNotesConflicts(conflicted)[0].id], NOW_MS);

    expect(holdsRemovedText(conflicted, resolved)).toBe(true);
  });
});

describe('tombstones', () => {
  const deleted = deleteRecord(task, NOW_MS);
  const tombstone = removeContent(deleted);

  it('beats a later edit', () => {
    expect(mergeTaskRecord(editOn('b', task, { notes: 'Late' }, 9), tombstone)).toEqual(tombstone);
  });

  it('beats a later deletion that has content', () => {
    expect(mergeTaskRecord(tombstone, deleteRecord(task, NOW_MS + 9))).not.toHaveProperty('title');
  });

  it('loses to a later undelete', () => {
    const undeleted = undeleteRecord(deleted, NOW_MS + 9);

    expect(mergeTaskRecord(tombstone, undeleted)).toBe(undeleted);
  });
});

describe('generated values', () => {
  const generated = generateTask('generated', task, NOW_MS);
  const edited = editOn('a', generated, { notes: 'Mine' }, 1);

  it('lose to an earlier edit without a conflict', () => {
    const merged = mergeTasks(
      generateTask('generated', { ...task, notes: 'New' }, NOW_MS + 9),
      edited,
    );

    expect([merged.notes, listMissingNotes(merged)]).toEqual(['Mine', []]);
  });

  it('cannot withdraw a task that a user edited', () => {
    expect(mergeTaskRecord(withdrawTask(generated, NOW_MS + 9), edited)).toBe(edited);
  });
});

describe('version 1 records', () => {
  const migrated = readVersion1({});
  const updatedAt = getInstantFromNow(9);

  it('lose to an earlier version 2 edit, and keep their text as a conflict', () => {
    const merged = mergeTasks(
      editOn('a', migrated, { notes: 'Version 2' }),
      readVersion1({ notes: 'Version 1', updatedAt }),
    );

    expect([merged.notes, listMissingNotes(merged)]).toEqual(['Version 2', ['Version 1']]);
  });

  it('replace earlier version 1 notes without a conflict', () => {
    const merged = mergeTasks(migrated, readVersion1({ notes: 'Later', updatedAt }));

    expect([merged.notes, listMissingNotes(merged)]).toEqual(['Later', []]);
  });

  it('delete a task whose other fields version 2 edited', () => {
    const edited = editOn('a', migrated, { title: 'Renamed' });

    expect(mergeTasks(edited, readVersion1({ deleted: true, updatedAt })).deleted).toBe(true);
  });
});
