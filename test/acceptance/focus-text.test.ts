import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { selectTask } from '@/store/selectors';

import { createTaskFixture } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { pressButton, pressControl, pressTab } from '../support/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const STEPS = '- [x] Plot\n- [ ] Write\nTen pages at most.';

function renderFocus(fields) {
  return renderApp({
    tasks: [createTaskFixture({ id: 'lab', title: 'Lab report', ...fields })],
    launchUrl: 'dueline://focus?taskId=lab',
  });
}

beforeEach(() => {
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  jest.mocked(setStringAsync).mockReset().mockResolvedValue(true);
});

describe('steps', () => {
  it.each([
    ['ticks', 'Write', '- [x] Plot\n- [x] Write\nTen pages at most.'],
    ['unticks', 'Plot', '- [ ] Plot\n- [ ] Write\nTen pages at most.'],
  ])('a tap %s its line in the notes', async (_verb, stepText, expectedNotes) => {
    const { store } = await renderFocus({ notes: STEPS });

    await pressControl('checkbox', stepText);

    expect(selectTask(store.getState(), 'lab').notes).toBe(expectedNotes);
  });

  it('are counted on the row', async () => {
    await renderFocus({ notes: STEPS });

    await pressControl('checkbox', 'Write');
    await pressTab('Timeline');

    expect(screen.getByText('2/2')).toBeOnTheScreen();
  });

  it('say when the last one is done', async () => {
    await renderFocus({ notes: STEPS });

    await pressControl('checkbox', 'Write');

    expect(screen.getByText('In focus · All steps done')).toBeOnTheScreen();
  });

  it('offer their link beside the checkbox', async () => {
    await renderFocus({ notes: '- [ ] Upload to example.org/labs' });

    await pressButton('Open example.org/labs');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/labs');
  });
});

describe('details', () => {
  it.each([
    ['example.org/labs/4', 'https://example.org/labs/4'],
    ['office@example.org', 'mailto:office@example.org'],
    ['+1 212 555 0142', 'tel:+12125550142'],
  ])('opens %s', async (value, expectedUrl) => {
    await renderFocus({ details: [{ label: 'Office', value }] });

    await pressControl('link', `Office ${value}`);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it.each(['B-2041', 'dueline://editor'])('copies %s', async (value) => {
    await renderFocus({ details: [{ label: 'Code', value }] });

    await pressButton(`Code ${value}`);

    expect(setStringAsync).toHaveBeenCalledWith(value);
  });

  it('says when copying fails', async () => {
    jest.mocked(setStringAsync).mockRejectedValue(new Error('clipboard is unavailable'));
    await renderFocus({ details: [{ label: 'Code', value: 'B-2041' }] });

    await pressButton('Code B-2041');

    expect(screen.getByText('Couldn’t copy that')).toBeOnTheScreen();
  });

  it('logs a link that cannot be opened without its address', async () => {
    jest
      .mocked(Linking.openURL)
      .mockRejectedValue(new Error('Unable to open URL: tel:+12125550142'));
    const { logger } = await renderFocus({ details: [{ label: 'Desk', value: '+12125550142' }] });

    await pressControl('link', /^Desk/);

    expect(logger.errors).toMatchObject([{ cause: 'Error: Unable to open URL: <url>' }]);
  });
});

it('opens a web address in the notes, and no other scheme', async () => {
  await renderFocus({ notes: 'See https://example.org/form, not javascript:alert(1) or tel:123' });

  await pressControl('link', /./);

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/form');
});

it('pins the countdown once the dial has scrolled away', async () => {
  await renderFocus({ notes: 'Check every figure. '.repeat(200) });
  const dial = screen.getByRole('timer');

  fireEvent(dial, 'layout', { nativeEvent: { layout: { y: 100, height: 200 } } });
  fireEvent.scroll(dial, { nativeEvent: { contentOffset: { y: 600 } } });

  expect(screen.getAllByText('Lab report', { includeHiddenElements: true })).toHaveLength(2);
});
