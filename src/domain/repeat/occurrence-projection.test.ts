import { PROJECTED_OCCURRENCE_COUNT, projectOccurrences } from './occurrence-projection';
import { listSeries } from './series';
import {
  createRemoteEdit,
  createTaskFixture,
  createTombstoneFixture,
  NOW_MS,
} from '../../../test/support/fixtures';
import { WEEK_MS } from '../time/instant';

const task = createTaskFixture({
  id: 'problems',
  repeatSchedule: { unit: 'week', interval: 1, endDate: null },
});

function getFirstOccurrence(records, nowMs = NOW_MS) {
  return projectOccurrences(listSeries(records), nowMs).occurrences[0];
}

it('names the first occurrence that it leaves out', () => {
  expect(projectOccurrences(listSeries([task]), NOW_MS).omittedOccurrences).toMatchObject([
    { id: `problems~${PROJECTED_OCCURRENCE_COUNT + 1}` },
  ]);
});

describe('after an earlier projection', () => {
  let earlierOccurrence;
  beforeEach(() => {
    earlierOccurrence = getFirstOccurrence([task]);
  });

  it('reuses it when another task is added', () => {
    expect(getFirstOccurrence([task, createTaskFixture()])).toBe(earlierOccurrence);
  });

  it('follows an edit', () => {
    expect(getFirstOccurrence([createRemoteEdit(task, { title: 'Quiz' })]).title).toBe('Quiz');
  });

  it('follows a skipped occurrence', () => {
    expect(getFirstOccurrence([task, createTombstoneFixture('problems~1')]).id).toBe('problems~2');
  });

  it('follows the clock', () => {
    expect(getFirstOccurrence([task], NOW_MS + 2 * WEEK_MS).id).toBe('problems~2');
  });
});
