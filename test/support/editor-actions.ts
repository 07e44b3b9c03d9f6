/** What the editor's tests share. */
import { screen } from '@testing-library/react-native';

import { selectOpenTasks } from '@/store/selectors';

import { createRemoteEdit } from './fixtures';
import { emitExternalEvent, renderApp } from './render-app';
import { enterText, pressButton } from './user-actions';

type AppOptions = Parameters<typeof renderApp>[0];

export async function renderEditor(task, options: AppOptions = {}) {
  const app = await renderApp({ ...options, tasks: [task] });
  await pressButton(task.title);
  return app;
}

/** Opens a new task and types `title`, without choosing a date. */
export async function renderNewTask(title: string, options: AppOptions = {}) {
  const app = await renderApp(options);
  await pressButton('Add deadline');
  enterText('Title', title);
  return app;
}

/** Returns the text of the date and time pills, or null while the form has no date. */
export function getShownDeadline() {
  const pills = screen.queryAllByRole('button', { name: /^(Date|Time), / });
  const values = pills.map((pill) => pill.props.accessibilityLabel.replace(/^\w+, /, ''));
  return pills.length === 0 ? null : values.join(' ');
}

/** Returns the open task with the earliest deadline. */
export function getFirstTask(store) {
  return selectOpenTasks(store.getState())[0];
}

export async function mergeRemoteEdit(store, task, changes) {
  const tasks = [createRemoteEdit(task, changes, Date.now())];
  await emitExternalEvent(() => store.actions.mergeRecordSet({ tasks, presets: [] }));
}

/** Appends `text` to the title one character at a time. */
export function typeCharacters(text: string) {
  for (const character of text)
    enterText('Title', screen.getByLabelText('Title').props.value + character);
}
