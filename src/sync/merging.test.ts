/** In each case the phone acts first, and the tablet acts later without having synced. */
import { listDetailsConflicts, listNotesConflicts } from '@/domain/records/conflicts';
import { DAY_MS, MINUTE_MS } from '@/domain/time/instant';
import type { Actions } from '@/store/app-store';

import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../../test/support/fixtures';
import {
  getTask,
  serializeVersion1Tasks,
  startSyncedClient,
  type SyncClient,
  syncUntilIdle,
} from '../../test/support/sync-client';

type Edit = (actions: Actions) => void;

const task = createTaskFixture({ notes: 'Outline' });
const deadlineUtc = getInstantFromNow(9 * DAY_MS);
const completeTask: Edit = (actions) => actions.completeTask(task.id);
const shiftTask: Edit = (actions) => actions.moveDeadline(task.id, deadlineUtc);
const deleteTask: Edit = (actions) => actions.deleteTask(task.id);

function updateTask(changes: Parameters<Actions['updateTask']>[1]): Edit {
  return (actions) => actions.updateTask(task.id, changes);
}

let account: FakeICloudAccount;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  account = new FakeICloudAccount();
});

describe('two devices on version 2', () => {
  let phone: SyncClient;
  let tablet: SyncClient;

  beforeEach(async () => {
    phone = await startSyncedClient(account, 'phone', { tasks: [task] });
    tablet = await startSyncedClient(account, 'tablet');
  });

  /** Returns the task that both devices end with. */
  async function syncDevices() {
    await syncUntilIdle(phone, tablet);
    expect(getTask(tablet, task.id)).toEqual(getTask(phone, task.id));
    return getTask(phone, task.id);
  }

  async function editConcurrently(editOnPhone: Edit, editOnTablet: Edit) {
    editOnPhone(phone.store.actions);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    editOnTablet(tablet.store.actions);
    return syncDevices();
  }

  it.each([
    ['a completion', completeTask, { status: 'done' }],
    ['a shift', shiftTask, { deadlineUtc }],
    ['a new title', updateTask({ title: 'Essay' }), { title: 'Essay' }],
  ])('keep new notes and %s', async (_description, editOnTablet, expectedValues) => {
    const mergedTask = await editConcurrently(updateTask({ notes: 'Draft' }), editOnTablet);

    expect(mergedTask).toMatchObject({ notes: 'Draft', ...expectedValues });
    expect(listNotesConflicts(mergedTask)).toEqual([]);
  });

  it('keep a completion and later notes', async () => {
    const mergedTask = await editConcurrently(completeTask, updateTask({ notes: 'Draft' }));

    expect(mergedTask).toMatchObject({ status: 'done', notes: 'Draft' });
  });

  describe.each([
    ['completion', completeTask, { status: 'done' }],
    ['shift', shiftTask, { deadlineUtc }],
  ])('after a deletion and a later %s', (_description, editOnTablet, expectedValues) => {
    it('keep the task deleted', async () => {
      expect(await editConcurrently(deleteTask, editOnTablet)).toMatchObject({ deleted: true });
    });

    it('show the later change when the task is restored', async () => {
      await editConcurrently(deleteTask, editOnTablet);

      phone.store.actions.undeleteTask(task.id);

      expect(await syncDevices()).toMatchObject({ deleted: false, ...expectedValues });
    });
  });

  it('keep the later of two titles', async () => {
    const mergedTask = await editConcurrently(
      updateTask({ title: 'Thesis' }),
      updateTask({ title: 'Essay' }),
    );

    expect(mergedTask.title).toBe('Essay');
  });

  it('keep the later of two notes, with the earlier as a conflict', async () => {
    const mergedTask = await editConcurrently(
      updateTask({ notes: 'From the phone' }),
      updateTask({ notes: 'From the tablet' }),
    );

    expect(mergedTask.notes).toBe('From the tablet');
    expect(listNotesConflicts(mergedTask)).toMatchObject([{ missingValue: 'From the phone' }]);
  });

  it('keep the later of two details, with the earlier as a conflict', async () => {
    const phoneDetails = [{ label: 'Room', value: '12' }];
    const tabletDetails = [{ label: 'Pages', value: '8' }];

    const mergedTask = await editConcurrently(
      updateTask({ details: phoneDetails }),
      updateTask({ details: tabletDetails }),
    );

    expect(mergedTask.details).toEqual(tabletDetails);
    expect(listDetailsConflicts(mergedTask)).toMatchObject([{ missingValue: phoneDetails }]);
  });

  it('keep notes written after the text was removed and restored from a backup', async () => {
    const { actions } = phone.store;
    actions.updateTask(task.id, { notes: 'Removed' });
    await syncDevices();

    const mergedTask = await editConcurrently(
      () => {
        actions.deleteTask(task.id);
        actions.purgeTask(task.id);
        actions.restoreBackup({ tasks: [task], presets: [] });
        actions.updateTask(task.id, { notes: 'From the phone' });
      },
      updateTask({ notes: 'From the tablet' }),
    );

    expect(listNotesConflicts(mergedTask)).toMatchObject([{ missingValue: 'From the phone' }]);
  });

  it('raise no conflict for equal notes', async () => {
    const editNotes = updateTask({ notes: 'Draft' });

    expect(listNotesConflicts(await editConcurrently(editNotes, editNotes))).toEqual([]);
  });

  it("keep the discarded text of a conflict in neither device's document", async () => {
    const mergedTask = await editConcurrently(
      updateTask({ notes: 'From the phone' }),
      updateTask({ notes: 'From the tablet' }),
    );

    const conflictIds = listNotesConflicts(mergedTask).map(({ id }) => id);
    tablet.store.actions.resolveConflicts(task.id, conflictIds);
    await syncDevices();

    expect(await account.readFile('phone.jsonl')).not.toContain('From the phone');
    expect(await account.readFile('tablet.jsonl')).not.toContain('From the phone');
  });
});

it("keeps a version 1 device's completion with this device's deadline and notes", async () => {
  await account.writeFile('tablet.jsonl', serializeVersion1Tasks([task]));
  const phone = await startSyncedClient(account, 'phone');
  shiftTask(phone.store.actions);
  updateTask({ notes: 'Outline\nDraft' })(phone.store.actions);

  const updatedAt = getInstantFromNow(MINUTE_MS);
  const completedTask = { ...task, status: 'done', completedAt: updatedAt, updatedAt } as const;
  await account.writeFile('tablet.jsonl', serializeVersion1Tasks([completedTask]));
  await syncUntilIdle(phone);

  const expectedValues = { status: 'done', deadlineUtc, notes: 'Outline\nDraft' };
  expect(getTask(phone, task.id)).toMatchObject(expectedValues);
});
