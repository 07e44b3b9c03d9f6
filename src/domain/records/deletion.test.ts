import { deleteRecord, expireDeletedContent, removeContent } from './deletion';
import { createTaskFixture, NOW_MS } from '../../../test/support/fixtures';
import { DAY_MS } from '../time/instant';

const deletedTask = deleteRecord(createTaskFixture({ notes: 'Private' }), NOW_MS);

it('removeContent keeps only the id and the deletion', () => {
  expect(Object.keys(removeContent(deletedTask))).toEqual(['id', 'updatedAt', 'deleted', 'stamps']);
});

it('expireDeletedContent keeps content for 30 days', () => {
  const records = [deletedTask];

  expect(expireDeletedContent(records, NOW_MS + 30 * DAY_MS)).toBe(records);
});

it('expireDeletedContent replaces only deleted records after 30 days', () => {
  const activeTask = createTaskFixture();

  expect(expireDeletedContent([deletedTask, activeTask], NOW_MS + 30 * DAY_MS + 1)).toEqual([
    removeContent(deletedTask),
    activeTask,
  ]);
});
