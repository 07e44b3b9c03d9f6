import { fireEvent, screen } from '@testing-library/react-native';

import { selectPresets } from '@/store/selectors';

import { createPresetFixture } from '../support/fixtures';
import { advanceClock, emitExternalEvent, renderApp } from '../support/render-app';
import {
  enterOffset,
  enterText,
  pressButton,
  runAccessibilityAction,
  setSwitch,
} from '../support/user-actions';

function renderPresets(extraPresetCount = 0, fields = {}) {
  const presets = Array.from({ length: extraPresetCount }, (_, index) =>
    createPresetFixture({ label: `Preset ${index}`, offsetMinutes: index + 1, ...fields }),
  );
  return renderApp({ presets, launchUrl: 'dueline://presets' });
}

it('names a new preset after its offset', async () => {
  await renderPresets();

  await pressButton('Add preset');
  enterOffset('1,5', 'hours');
  await pressButton('Save');

  expect(screen.getByText('1 hour 30 minutes before')).toBeOnTheScreen();
});

it('renames a preset, and still shows its offset', async () => {
  await renderPresets();

  await pressButton('1 week before');
  enterText('Name', 'Start drafting');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Start drafting, 1 week before' })).toBeOnTheScreen();
});

it('refuses a duplicate offset, naming the preset that has it', async () => {
  await renderPresets();

  await pressButton('Add preset');
  enterOffset('24', 'hours');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    '“1 day before” already reminds you at that time.',
  );
});

it('refuses a name that another preset has', async () => {
  await renderPresets(1);

  await pressButton('1 week before');
  enterText('Name', 'preset 0');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You already have a preset named “Preset 0”.',
  );
});

it('refuses a default name that another preset has', async () => {
  await renderPresets(1, { label: '3 days before' });

  await pressButton('Add preset');
  enterOffset('3', 'days');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/preset named “3 days before”/);
});

it('saves a preset whose name a merge has duplicated', async () => {
  const { store } = await renderPresets(2, { label: 'Draft' });

  await pressButton('Draft, 1 minute before');
  enterOffset('10', 'minutes');
  await pressButton('Save');

  expect(selectPresets(store.getState())[4]).toMatchObject({ label: 'Draft', offsetMinutes: 10 });
});

it('says that a new offset leaves existing tasks alone', async () => {
  await renderPresets();

  await pressButton('1 week before');

  expect(screen.getByText(/leaves existing tasks as they are/)).toBeOnTheScreen();
});

it('keeps a change that arrived while the form was open', async () => {
  const { store } = await renderPresets();
  await pressButton('1 week before');
  enterText('Name', 'Start drafting');
  await emitExternalEvent(() => store.actions.updatePreset('starter-1-week', { isDefault: true }));

  await pressButton('Save');

  expect(selectPresets(store.getState())[2]).toMatchObject({
    label: 'Start drafting',
    isDefault: true,
  });
});

it('refuses an offset that a preset took while the form was open', async () => {
  const { store } = await renderPresets();
  await pressButton('Add preset');
  const presets = [createPresetFixture({ label: 'Start drafting', offsetMinutes: 45 })];
  await emitExternalEvent(() => store.actions.mergeRecordSet({ tasks: [], presets }));

  enterOffset('45', 'minutes');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/“Start drafting” already reminds you/);
});

describe('a preset that is deleted while its form is open', () => {
  async function renderDeletedPresetForm() {
    const { store } = await renderPresets();
    await pressButton('1 week before');
    await emitExternalEvent(() => store.actions.deletePreset('starter-1-week'));
  }

  it('says so', async () => {
    await renderDeletedPresetForm();

    expect(screen.getByText(/This preset was deleted on another device/)).toBeOnTheScreen();
  });

  it('is kept by Save', async () => {
    await renderDeletedPresetForm();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: '1 week before' })).toBeOnTheScreen();
  });
});

it('edits the second of two presets that are tapped before the form covers them', async () => {
  await renderPresets();
  const rows = ['1 week before', '2 hours before'].map((name) =>
    screen.getByRole('button', { name }),
  );

  rows.forEach((row) => fireEvent.press(row));
  await advanceClock();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2');
});

it('refuses a sixth default', async () => {
  await renderPresets(2, { isDefault: true });

  await pressButton('1 week before');
  await setSwitch('Default for new tasks', true);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/You can have 5 default reminders/);
});

it('allows no 21st preset', async () => {
  await renderPresets(16);

  expect(screen.getByRole('button', { name: 'Add preset' })).toBeDisabled();
});

it('reorders with a screen-reader action', async () => {
  const { store } = await renderPresets();

  await runAccessibilityAction(screen.getByRole('button', { name: '1 week before' }), 'Move up');

  expect(selectPresets(store.getState()).map((preset) => preset.label)).toEqual([
    '1 day before',
    '1 week before',
    '2 hours before',
    'At deadline',
  ]);
});

it('asks before Back discards a typed name', async () => {
  await renderPresets();
  await pressButton('Add preset');
  enterText('Name', 'Start drafting');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
