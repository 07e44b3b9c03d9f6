/** What a user does to reach and read the review screen. */
import { screen } from '@testing-library/react-native';

import type { FakeServices } from './fake-services';
import { advanceClock } from './render-app';
import { enterText, pressButton, pressControl, pressTab } from './user-actions';

export async function pasteList(...lines: string[]) {
  await pressButton('Add deadline');
  enterText('Title', lines.join('\n'));
  await advanceClock();
  // The review screen parses only after its first frame.
  await advanceClock();
}

export async function pickCalendar(buttonName: string | RegExp) {
  await pressButton(buttonName);
  await advanceClock();
}

export async function importFromSettings(
  { fileTransfer }: Pick<FakeServices, 'fileTransfer'>,
  text: string,
) {
  fileTransfer.setPickedFile({ name: 'term.ics', text });
  await pressTab('Settings');
  await pickCalendar(/^Import calendar/);
}

export function getRowCheckbox(title: string) {
  return screen.getByRole('checkbox', { name: `Include ${title}` });
}

export const toggleRow = (title: string) => pressControl('checkbox', `Include ${title}`);

/** Returns what a screen reader says after the title of a row. */
export function describeRow(title: string): string {
  const prefix = `${title}, `;
  return screen
    .getByRole('button', { name: new RegExp(`^${prefix}`) })
    .props.accessibilityLabel.slice(prefix.length);
}
