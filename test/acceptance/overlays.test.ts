import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { TOAST_TIMEOUT_MS } from '@/components/overlay/toast-store';

import { createTaskFixture } from '../support/fixtures';
import { advanceClock, emitExternalEvent, renderApp } from '../support/render-app';
import {
  getTaskRow,
  longPressRow,
  openUrl,
  pressButton,
  pressTab,
  tapCircles,
} from '../support/user-actions';

const tasks = ['Essay', 'Slides'].map((title) => createTaskFixture({ id: title, title }));

const queryMenu = () => screen.queryByLabelText('Task actions');

describe.each([
  ['on another tab', () => pressTab('Settings')],
  ['in the editor', () => pressButton('Slides')],
  ['above a sheet', () => longPressRow('Slides')],
  ['above a dialog', () => pressButton('Slides').then(() => pressButton('Delete'))],
])('Undo %s', (_location, navigate) => {
  it('reverses the action', async () => {
    const { store } = await renderApp({ tasks });
    await tapCircles('Essay');
    await navigate();

    await pressButton('Undo');

    expect(store.getState().taskRecords).toMatchObject([{ status: 'open' }, { status: 'open' }]);
  });

  it('expires 5 seconds after the action', async () => {
    await renderApp({ tasks });
    const actionMs = Date.now();
    await tapCircles('Essay');
    await navigate();

    await advanceClock(actionMs + TOAST_TIMEOUT_MS - 1 - Date.now());
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await advanceClock(1);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('a task’s sheet', () => {
  it('shows a change made while it is open', async () => {
    const { store } = await renderApp({ tasks });
    await longPressRow('Essay');

    await emitExternalEvent(() => store.actions.updateTask('Essay', { title: 'Final essay' }));

    expect(screen.getByRole('heading', { name: 'Final essay' })).toBeOnTheScreen();
  });

  it.each([
    ['deleteTask', 'That task is no longer here'],
    ['completeTask', 'That task is already done'],
  ])('closes with a notice after %s elsewhere', async (actionName, expectedNotice) => {
    const { store } = await renderApp({ tasks });
    await longPressRow('Essay');

    await emitExternalEvent(() => store.actions[actionName]('Essay'));

    expect(queryMenu()).toBeNull();
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  it('shows no notice after completing the task itself', async () => {
    await renderApp({ tasks });
    await longPressRow('Essay');

    await pressButton('Mark done');

    expect(screen.queryByText('That task is already done')).toBeNull();
  });

  it('closes when VoiceOver activates its backdrop', async () => {
    await renderApp({ tasks });
    await longPressRow('Essay');

    fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityTap');
    await advanceClock();

    expect(queryMenu()).toBeNull();
  });

  it('closes when a link opens another task on the same screen', async () => {
    await renderApp({ tasks, launchUrl: 'dueline://focus?taskId=Essay' });
    await pressButton('Postpone');

    await openUrl('dueline://focus?taskId=Slides');

    expect(screen.getByRole('button', { name: /^Edit Slides/ })).toBeOnTheScreen();
  });
});

it('opens the next sheet when the library and the timeout both report a close', async () => {
  await renderApp({ tasks });
  await longPressRow('Essay');
  const { onClose } = screen.UNSAFE_getByType(BottomSheet).props;
  fireEvent.press(screen.getByRole('button', { name: 'Move deadline' }));

  act(() => {
    onClose();
    jest.advanceTimersByTime(500);
  });
  await advanceClock();

  expect(screen.getByRole('button', { name: 'Custom' })).toBeOnTheScreen();
});

// The library's mock never slides a sheet in, which is the failure that these tests need.
describe('a sheet that has failed to slide in', () => {
  it('is opened again', async () => {
    const snapToIndex = jest.spyOn(BottomSheet.prototype, 'snapToIndex');
    await renderApp({ tasks });
    await longPressRow('Essay');

    await advanceClock(1000);

    expect(snapToIndex.mock.calls).toEqual([[0]]);
  });

  it('has a backdrop that is opaque to touches', async () => {
    await renderApp({ tasks });

    await longPressRow('Essay');

    expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
  });

  it('is dismissed by a tap on its backdrop', async () => {
    await renderApp({ tasks });
    await longPressRow('Essay');

    await pressButton('Close');

    expect(getTaskRow('Essay')).toBeOnTheScreen();
  });
});
