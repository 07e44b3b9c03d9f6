import { fireEvent, screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/records/backup';

import { createTaskFixture, NOW_MS } from '../support/fixtures';
import { advanceClock, renderApp } from '../support/render-app';
import { enterOffset, pressButton, tapCircles } from '../support/user-actions';

type GetControl = () => ReturnType<typeof screen.getByRole>;

const getButton = (name: string | RegExp) => () => screen.getByRole('button', { name });
const getCheckbox = (name: RegExp) => () => screen.getByRole('checkbox', { name });

/** A touch's clock is separate from `Date`, and never runs backward between tests. */
let touchTimeMs = 0;

function tapControl(getControl: GetControl, delayMs: number) {
  touchTimeMs += delayMs;
  fireEvent.press(getControl(), {
    timeStamp: touchTimeMs,
    nativeEvent: { pageX: 200, pageY: 600 },
  });
}

/** Taps one position twice. Jest has no layout, so the caller names the control under each tap. */
async function tapTwice(intervalMs: number, getFirst: GetControl, getSecond = getFirst) {
  tapControl(getFirst, 1000);
  await advanceClock(intervalMs);
  tapControl(getSecond, intervalMs);
  await advanceClock();
}

describe.each([
  { intervalMs: 150, actionCount: 1 },
  { intervalMs: 350, actionCount: 2 },
])('two taps $intervalMs ms apart run $actionCount action(s)', ({ intervalMs, actionCount }) => {
  const isSecondTapApplied = actionCount === 2;

  it('on "Focus on this", then Done', async () => {
    const { store } = await renderApp({
      tasks: [createTaskFixture()],
      launchUrl: 'dueline://focus',
    });

    await tapTwice(intervalMs, getButton('Focus on this'), getButton('Done'));

    expect(store.getState().taskRecords).toMatchObject([
      { status: isSecondTapApplied ? 'done' : 'open' },
    ]);
  });

  it('on a detail’s remove button, then the next detail’s', async () => {
    const details = ['Room', 'Code', 'Fee'].map((label) => ({ label, value: '1' }));
    await renderApp({ tasks: [createTaskFixture({ details })] });
    await pressButton('Report');

    await tapTwice(intervalMs, getButton('Remove detail 1'));

    expect(screen.getAllByRole('button', { name: /^Remove detail/ })).toHaveLength(3 - actionCount);
  });

  it('on a custom reminder’s chip, then the next chip', async () => {
    await renderApp({ tasks: [createTaskFixture({ reminderOffsetsMinutes: [45, 50, 55] })] });
    await pressButton('Report');

    await tapTwice(intervalMs, getCheckbox(/^55 minutes/), getCheckbox(/^50 minutes/));

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3 - actionCount);
  });

  it('on Undo, then the row beneath', async () => {
    await renderApp({ tasks: ['Essay', 'Slides'].map((title) => createTaskFixture({ title })) });
    await tapCircles('Essay');

    await tapTwice(intervalMs, getButton('Undo'), getButton('Slides'));

    expect(screen.queryByLabelText('Title') !== null).toBe(isSecondTapApplied);
  });

  it('on Restore, then the row behind its dialog', async () => {
    const { fileTransfer } = await renderApp({ launchUrl: 'dueline://settings' });
    const text = serializeBackup({ tasks: [createTaskFixture()], presets: [] }, NOW_MS);
    fileTransfer.setPickedFile({ name: 'backup.json', text });
    await pressButton('Restore from backup');

    await tapTwice(intervalMs, getButton('Restore'), getButton(/presets/i));

    expect(screen.queryByRole('button', { name: 'Add preset' }) !== null).toBe(isSecondTapApplied);
  });

  it('on a custom reminder’s Add, then the editor’s Save', async () => {
    const { store } = await renderApp({
      tasks: [createTaskFixture({ reminderOffsetsMinutes: [] })],
    });
    await pressButton('Report');
    await pressButton('Custom reminder');
    enterOffset('45', 'minutes');

    await tapTwice(intervalMs, getButton('Add'), getButton('Save'));

    expect(store.getState().taskRecords).toMatchObject([
      { reminders: isSecondTapApplied ? [{ offsetMinutes: 45 }] : [] },
    ]);
  });

  it('on a date, then the backdrop of its sheet', async () => {
    await renderApp({ tasks: [createTaskFixture()] });
    await pressButton('Report');

    await tapTwice(intervalMs, getButton(/^Date, /), getButton('Close'));

    expect(screen.queryByRole('button', { name: 'Close' }) === null).toBe(isSecondTapApplied);
  });
});

it('ignores a second tap whose delivery a slow render has delayed', async () => {
  const { store } = await renderApp({ tasks: [createTaskFixture()], launchUrl: 'dueline://focus' });
  tapControl(getButton('Focus on this'), 1000);
  await advanceClock(2000);

  tapControl(getButton('Done'), 150);
  await advanceClock();

  expect(store.getState().taskRecords).toMatchObject([{ status: 'open' }]);
});

it('a month arrow takes both of two quick taps', async () => {
  await renderApp({ tasks: [createTaskFixture()] });
  await pressButton('Report');
  await pressButton(/^Date, /);

  await tapTwice(150, getButton('Next month'));

  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});
