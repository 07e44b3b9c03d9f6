import { STARTER_PRESETS } from '@/domain/defaults';
import { deleteRecord } from '@/domain/records/deletion';
import { formatOffset } from '@/domain/reminders/reminder-offset';

import type { ScreenState } from './screen-state';
import { createPresetFixture } from '../../test/support/fixtures';
import { getButton, getInput } from '../support/locators';
import { getDragHandle } from '../support/presets';
import { startTouch } from '../support/touch';

const PRESET_LIST = {
  path: '/presets',
  presets: [createPresetFixture({ label: 'Start drafting' })],
};

export const PRESET_STATES: readonly ScreenState[] = [
  { name: 'presets', ...PRESET_LIST, expectedText: 'Start drafting', isCapturedAtEverySize: true },
  {
    name: 'presets-empty',
    path: '/presets',
    presets: STARTER_PRESETS.map((preset) => deleteRecord(preset, 0)),
    expectedText: 'No presets yet',
  },
  {
    name: 'presets-dragging',
    isMidGesture: true,
    ...PRESET_LIST,
    async runSteps(page) {
      const touch = await startTouch(getDragHandle(page, '2 hours before'));
      await touch.moveBy(0, 76);
    },
    expectedText: 'Start drafting',
  },
  {
    name: 'presets-full',
    path: '/presets',
    presets: Array.from({ length: 16 }, (_, index) => (index + 3) * 60).map((offsetMinutes) =>
      createPresetFixture({ label: formatOffset(offsetMinutes), offsetMinutes }),
    ),
    runSteps: (page) => getButton(page, 'Add preset').scrollIntoViewIfNeeded(),
    expectedText: /^You can keep 20 presets/,
  },
  {
    name: 'presets-form',
    ...PRESET_LIST,
    runSteps: (page) => getButton(page, 'Add preset').tap(),
    expectedText: 'New preset',
    isCapturedAtEverySize: true,
  },
  {
    name: 'presets-form-edit',
    ...PRESET_LIST,
    runSteps: (page) => getButton(page, /^Start drafting/).tap(),
    expectedText: 'Delete preset',
  },
  {
    name: 'presets-duplicate-offset',
    ...PRESET_LIST,
    async runSteps(page) {
      await getButton(page, 'Add preset').tap();
      await getInput(page, 'Amount').fill('24');
      await getButton(page, 'Save').tap();
    },
    expectedText: /already reminds you/,
  },
  {
    name: 'presets-duplicate-name',
    ...PRESET_LIST,
    async runSteps(page) {
      await getButton(page, 'Add preset').tap();
      await getInput(page, 'Name').fill('start drafting');
      await getButton(page, 'Save').tap();
    },
    expectedText: /^You already have a preset named/,
  },
];
