import { MAX_QUEUED_ITEM_COUNT, parseWidgetPayload } from './widget-snapshot';
import { NOW_MS } from '../../../test/support/fixtures';
import { createPayloadFixture, createTaskDueIn } from '../../../test/support/widget-fixtures';
import { serializeDocument } from '../records/documents';
import { DAY_MS, formatInstant, HOUR_MS } from '../time/instant';

describe('createWidgetPayload', () => {
  it('copies only the id, title, deadline and zone of a task', () => {
    const task = createTaskDueIn('Report', HOUR_MS, { notes: 'Private' });
    const { id, title, deadlineUtc, timeZone } = task;

    expect(createPayloadFixture([task]).snapshot).toEqual({
      generatedAt: formatInstant(NOW_MS),
      items: [{ taskId: id, title, deadlineUtc, timeZone }],
    });
  });

  it('puts the nearest three tasks in the snapshot', () => {
    const { snapshot } = createPayloadFixture([
      createTaskDueIn('Taxes', -2 * DAY_MS),
      createTaskDueIn('Invoice', -HOUR_MS),
      createTaskDueIn('Report', DAY_MS),
      createTaskDueIn('Visa', 9 * DAY_MS),
    ]);

    expect(snapshot.items.map(({ title }) => title)).toEqual(['Invoice', 'Report', 'Visa']);
  });

  it('limits the number of queued items', () => {
    const tasks = Array.from({ length: 50 }, (_, index) =>
      createTaskDueIn(`Task ${index}`, DAY_MS),
    );

    expect(createPayloadFixture(tasks).queuedItems).toHaveLength(MAX_QUEUED_ITEM_COUNT);
  });
});

describe('parseWidgetPayload', () => {
  it('returns a serialized payload', () => {
    const payload = createPayloadFixture([createTaskDueIn('Report', HOUR_MS)]);

    expect(parseWidgetPayload(serializeDocument(payload))).toEqual(payload);
  });

  it.each(['', '{"snapshot"', serializeDocument({ snapshot: [] })])(
    'returns null for %j',
    (text) => {
      expect(parseWidgetPayload(text)).toBeNull();
    },
  );
});
