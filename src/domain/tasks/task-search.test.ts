import { searchTasks } from './task-search';
import { createTaskFixture } from '../../../test/support/fixtures';

it.each([
  ['RESUME', { title: 'Résumé' }],
  ['café', { title: 'Cafe lease' }],
  ['lodz strasse', { notes: 'Hauptstraße 5, Łódź' }],
  ['editor’s', { title: "Editor's notes" }],
  ['ΠΡΟΣ', { title: 'Προσφορά' }],
  ['تقرير', { title: 'تَقْرِير' }],
  ['lab ۳', { title: 'Lab 3' }],
  ['3', { title: 'تمرین ۳' }],
  ['申告', { title: '確定申告' }],
  ['steuererklarung', { notes: 'Steuer\u00aderklärung' }],
  [' c++  (draft) ', { title: '(Draft) C++ talk' }],
  ['invoice po 4471', { title: 'Invoice', details: [{ label: 'PO', value: '4471' }] }],
])('searchTasks finds "%s"', (query, fields) => {
  const task = createTaskFixture(fields);

  expect(searchTasks([createTaskFixture({ title: 'Invoice' }), task], query)).toEqual([task]);
});

it('searchTasks returns every task for a blank query', () => {
  const tasks = [createTaskFixture()];

  expect(searchTasks(tasks, '  ')).toEqual(tasks);
});
