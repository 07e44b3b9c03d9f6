import { parseBackup, serializeBackup, type ValidBackup } from '@/domain/records/backup';

import type { AppStore } from './app-store';
import { selectDeletedTask, selectOpenTasks, selectRecordSet } from './selectors';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';

const repeatSchedule = { unit: 'month', interval: 1, endDate: null } as const;
const task = createTaskFixture({ id: 'invoice', repeatSchedule });

/** Skips the second occurrence, which has notes, once the third exists without them. */
async function exportAfterSkip() {
  const { store } = await startStore({ tasks: [task] });
  store.actions.completeTask('invoice');
  store.actions.ensureOccurrence('invoice~2');
  store.actions.updateTask('invoice~1', { notes: 'Client on leave' });
  store.actions.deleteTask('invoice~1');
  const text = serializeBackup(selectRecordSet(store.getState()), NOW_MS);
  return { store, text, recordSet: (parseBackup(text) as ValidBackup).recordSet };
}

function listOpenIds(store: AppStore) {
  return selectOpenTasks(store.getState()).map(({ id }) => id);
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe('a skipped occurrence that is still ahead', () => {
  it('leaves no text in the backup', async () => {
    const { text } = await exportAfterSkip();

    expect(text).not.toContain('Client on leave');
  });

  it('stays skipped after a restore on a new install', async () => {
    const { recordSet } = await exportAfterSkip();
    const { store } = await startStore();

    store.actions.restoreBackup(recordSet);

    expect(listOpenIds(store)).toEqual(['invoice~2']);
  });

  it('is not deleted by a restore on a device that has it open', async () => {
    const { recordSet } = await exportAfterSkip();
    const { store } = await startStore({ tasks: [task] });
    store.actions.completeTask('invoice');

    store.actions.restoreBackup(recordSet);

    expect(listOpenIds(store)).toEqual(['invoice~1', 'invoice~2']);
  });

  it('keeps its text on a device that syncs with the restored one', async () => {
    const { store: phone, recordSet } = await exportAfterSkip();
    const { store: tablet } = await startStore();
    tablet.actions.restoreBackup(recordSet);

    phone.actions.mergeRecordSet(selectRecordSet(tablet.getState()));

    expect(selectDeletedTask(phone.getState(), 'invoice~1')?.notes).toBe('Client on leave');
  });
});
