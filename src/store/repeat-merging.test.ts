import { DAY_MS, MINUTE_MS } from '@/domain/time/instant';

import type { AppStore } from './app-store';
import { selectRecordSet, selectTask } from './selectors';
import { NOW_MS } from '../../test/support/fixtures';
import {
  advanceTo,
  getDeadlineUtc,
  listOpenDates,
  startDevice,
} from '../../test/support/weekly-series';

/** Returns the open dates on each device after they have exchanged their records. */
function syncDevices(first: AppStore, second: AppStore) {
  const firstRecordSet = selectRecordSet(first.getState());
  first.actions.mergeRecordSet(selectRecordSet(second.getState()));
  second.actions.mergeRecordSet(firstRecordSet);
  return [listOpenDates(first), listOpenDates(second)];
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe('undoing a stop', () => {
  async function startWithOverdueOccurrences() {
    const store = await startDevice();
    advanceTo(3 * DAY_MS, store);
    advanceTo(10 * DAY_MS, store);
    const { taskRecords } = store.getState();
    store.actions.stopRepeating('set');
    return { store, resumeSeries: () => store.actions.resumeRepeating('set', taskRecords) };
  }

  it('brings back later occurrences that are overdue', async () => {
    const { store, resumeSeries } = await startWithOverdueOccurrences();

    resumeSeries();

    expect(listOpenDates(store)).toEqual(['01-14', '01-21', '01-28']);
  });

  it('brings them back on a device that received the stop', async () => {
    const tablet = await startDevice();
    const { store, resumeSeries } = await startWithOverdueOccurrences();
    syncDevices(store, tablet);

    resumeSeries();
    syncDevices(store, tablet);

    expect(listOpenDates(tablet)).toEqual(['01-14', '01-21', '01-28']);
  });
});

describe('two devices', () => {
  it('make one successor when both complete an occurrence offline', async () => {
    const [phone, tablet] = [await startDevice(), await startDevice()];

    phone.actions.completeTask('set');
    advanceTo(MINUTE_MS);
    tablet.actions.completeTask('set');

    expect(syncDevices(phone, tablet)).toEqual([['01-21'], ['01-21']]);
  });

  it('move the successor when one moved the series and a stale one completes', async () => {
    const [phone, tablet] = [await startDevice(), await startDevice()];

    phone.actions.updateTask('set', { deadlineUtc: getDeadlineUtc('01-15') });
    advanceTo(MINUTE_MS);
    tablet.actions.completeTask('set');

    expect(syncDevices(phone, tablet)).toEqual([['01-22'], ['01-22']]);
  });

  it('have no successor when one stopped the series and a stale one completes', async () => {
    const [phone, tablet] = [await startDevice(), await startDevice()];

    phone.actions.updateTask('set', { repeat: null });
    advanceTo(MINUTE_MS);
    tablet.actions.completeTask('set');

    expect(syncDevices(phone, tablet)).toEqual([[], []]);
  });

  it('keep week 2 done when a stale one finishes week 1', async () => {
    const [phone, tablet] = [await startDevice(), await startDevice()];

    phone.actions.completeTask('set');
    phone.actions.completeTask('set~1');
    advanceTo(MINUTE_MS);
    tablet.actions.completeTask('set');

    expect(syncDevices(phone, tablet)).toEqual([['01-28'], ['01-28']]);
  });

  it('keep the newer title when a stale one generates the successor later', async () => {
    const [phone, tablet] = [await startDevice(), await startDevice()];
    phone.actions.updateTask('set', { title: 'Renamed' });
    phone.actions.completeTask('set');
    advanceTo(MINUTE_MS);
    tablet.actions.completeTask('set');

    syncDevices(phone, tablet);

    expect(selectTask(tablet.getState(), 'set~1').title).toBe('Renamed');
  });
});
