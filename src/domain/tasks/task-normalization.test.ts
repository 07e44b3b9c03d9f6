import { normalizeTaskText } from './task-normalization';
import { createTaskFixture } from '../../../test/support/fixtures';

it('normalizeTaskText drops only the details with both fields empty', () => {
  const expectedDetails = [
    { label: 'Room', value: '' },
    { label: '', value: '4471' },
  ];
  const task = createTaskFixture({ details: [{ label: ' ', value: '\n' }, ...expectedDetails] });

  expect(normalizeTaskText(task).details).toEqual(expectedDetails);
});

it('normalizeTaskText trims text without cutting it', () => {
  const title = 'a'.repeat(200);
  const task = createTaskFixture({ title: ` ${title}\n`, notes: '\nOne\n\nTwo ' });

  expect(normalizeTaskText(task)).toMatchObject({ title, notes: 'One\n\nTwo' });
});
