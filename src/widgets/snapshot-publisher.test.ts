import { DAY_MS, formatInstant, HOUR_MS } from '@/domain/time/instant';
import { createWidgetTimeline } from '@/domain/widgets/widget-timeline';

import { PUBLISH_DELAY_MS, RETRY_DELAYS_MS, startSnapshotPublisher } from './snapshot-publisher';
import { FakeLogger } from '../../dev/fakes/fake-logger';
import { FileWidgetHost } from '../../dev/fakes/file-widget-host';
import { MemoryFiles } from '../../dev/fakes/memory-files';
import { createTaskFixture, NEW_YORK_REGION, NOW_MS } from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';

const task = createTaskFixture({ title: 'Report' });
const writeError = new Error('Simulated write failure');

function waitForPublish() {
  return jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);
}

/** Resolves after the launch's publish, which `publishSpy` does not count. */
async function startPublisher(tasks = [task]) {
  const { store, device } = await startStore({ tasks });
  const widgetHost = new FileWidgetHost(new MemoryFiles(), 'widget.json');
  const logger = new FakeLogger();
  const stopPublisher = startSnapshotPublisher({ store, device, logger, widgetHost });
  await waitForPublish();
  const publishSpy = jest.spyOn(widgetHost, 'publishSnapshot');
  return { store, device, logger, widgetHost, publishSpy, stopPublisher };
}

async function readTitles(widgetHost: FileWidgetHost) {
  return (await widgetHost.readPayload())?.snapshot.items.map(({ title }) => title);
}

function rejectAfter(delayMs: number) {
  return new Promise<void>((_resolve, reject) => setTimeout(() => reject(writeError), delayMs));
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
});

describe('startSnapshotPublisher', () => {
  it('publishes the open tasks on launch', async () => {
    const { widgetHost } = await startPublisher();

    expect(await readTitles(widgetHost)).toEqual(['Report']);
  });

  it('publishes after a task changes', async () => {
    const { store, widgetHost } = await startPublisher();

    store.actions.completeTask(task.id);
    await waitForPublish();

    expect(await readTitles(widgetHost)).toEqual([]);
  });

  it('publishes on foreground', async () => {
    const { device, widgetHost } = await startPublisher();
    jest.setSystemTime(NOW_MS + HOUR_MS);

    device.enterForeground();
    await waitForPublish();

    expect((await widgetHost.readPayload())?.snapshot.generatedAt).toBe(formatInstant(Date.now()));
  });

  it('publishes after the region changes', async () => {
    const { store, widgetHost } = await startPublisher();

    store.actions.setRegion({ ...NEW_YORK_REGION, timeZone: 'Asia/Tokyo' });
    await waitForPublish();

    expect((await widgetHost.readPayload())?.region.timeZone).toBe('Asia/Tokyo');
  });

  it('publishes after zoneDisplay changes', async () => {
    const { store, widgetHost } = await startPublisher();

    store.actions.updateSettings({ zoneDisplay: 'task' });
    await waitForPublish();

    expect((await widgetHost.readPayload())?.zoneDisplay).toBe('task');
  });

  it('ignores a setting that no widget shows', async () => {
    const { store, publishSpy } = await startPublisher();

    store.actions.updateSettings({ hideDoneAfterDays: 7 });
    await waitForPublish();

    expect(publishSpy).not.toHaveBeenCalled();
  });

  it('does not publish before PUBLISH_DELAY_MS has elapsed', async () => {
    const { store, publishSpy } = await startPublisher();

    store.actions.completeTask(task.id);
    await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS - 1);

    expect(publishSpy).not.toHaveBeenCalled();
  });

  it('publishes once for a burst of changes', async () => {
    const { store, publishSpy } = await startPublisher();

    store.actions.updateTask(task.id, { title: 'Draft' });
    store.actions.updateTask(task.id, { title: 'Final' });
    await waitForPublish();

    expect(publishSpy).toHaveBeenCalledTimes(1);
  });

  it('retries a failed publish', async () => {
    const { store, widgetHost, publishSpy } = await startPublisher();
    publishSpy.mockRejectedValueOnce(writeError);

    store.actions.updateTask(task.id, { title: 'Final' });
    await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS + RETRY_DELAYS_MS[0]);

    expect(await readTitles(widgetHost)).toEqual(['Final']);
  });

  it('logs the cause of a failed publish', async () => {
    const { device, logger, publishSpy } = await startPublisher();
    publishSpy.mockRejectedValueOnce(writeError);

    device.enterForeground();
    await waitForPublish();

    expect(logger.errors).toMatchObject([{ cause: writeError }]);
  });

  it('does not delay a change made during a publish that fails', async () => {
    const { store, device, widgetHost, publishSpy } = await startPublisher();
    publishSpy.mockImplementationOnce(() => rejectAfter(10));
    device.enterForeground();
    await waitForPublish();

    store.actions.updateTask(task.id, { title: 'Final' });
    await waitForPublish();

    expect(await readTitles(widgetHost)).toEqual(['Final']);
  });

  it('cancels a scheduled publish on unsubscribe', async () => {
    const { device, stopPublisher } = await startPublisher();
    device.enterForeground();

    stopPublisher();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('schedules no retry for a publish that fails after unsubscribe', async () => {
    const { device, publishSpy, stopPublisher } = await startPublisher();
    publishSpy.mockImplementationOnce(() => rejectAfter(10));
    device.enterForeground();
    await waitForPublish();

    stopPublisher();
    await jest.advanceTimersByTimeAsync(10);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a weekly task with the app closed', () => {
  const weeklyTask = createTaskFixture({
    repeatSchedule: { unit: 'week', interval: 1, endDate: null },
  });

  it.each([
    ['before its deadline', 1, ['Thu 14:20']],
    ['just after its deadline', 2, ['Thu 14:20', 'Thu 21 Jan 14:20']],
    ['over a day after its deadline', 4, ['Thu 14:20', 'Thu 14 Jan 14:20']],
    ['five weeks later', 35, ['Thu 14:20', 'Thu 14 Jan 14:20']],
  ])('has the right rows %s', async (_description, dayCount, expectedTexts) => {
    const { widgetHost } = await startPublisher([weeklyTask]);

    const entry = createWidgetTimeline(await widgetHost.readPayload()).findLast(
      ({ startMs }) => startMs <= NOW_MS + dayCount * DAY_MS,
    );

    expect(entry.rows.map(({ deadlineText }) => deadlineText)).toEqual(expectedTexts);
  });
});
