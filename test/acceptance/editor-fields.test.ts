import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  getFirstTask,
  mergeRemoteEdit,
  renderEditor,
  renderNewTask,
} from '../support/editor-actions';
import { createTaskFixture } from '../support/fixtures';
import {
  addCustomReminder,
  enterOffset,
  enterText,
  pressButton,
  pressControl,
} from '../support/user-actions';

describe('steps', () => {
  function moveCaret(index: number) {
    const selection = { start: index, end: index };
    fireEvent(screen.getByLabelText('Notes'), 'selectionChange', { nativeEvent: { selection } });
  }

  /** iOS reports Return and its caret in one batch, and never a caret that the app has set. */
  function pressReturnOnIos(caretIndex: number) {
    const { value } = screen.getByLabelText('Notes').props;
    act(() => {
      enterText('Notes', `${value.slice(0, caretIndex)}\n${value.slice(caretIndex)}`);
      moveCaret(caretIndex + 1);
    });
  }

  it('"Add step" starts a step after the last one and puts the caret there', async () => {
    await renderEditor(createTaskFixture({ notes: '- [x] Plot\nTen pages' }));

    await pressButton('Add step');

    expect(screen.getByLabelText('Notes').props).toMatchObject({
      value: '- [x] Plot\n- [ ] \nTen pages',
      selection: { start: 17, end: 17 },
    });
  });

  it.each([
    ['continues the list', '- [x] Plot', '- [x] Plot\n- [ ] '],
    ['ends the list on an empty step', '- [x] Plot\n- [ ] ', '- [x] Plot\n'],
    ['adds a blank line after the list', '- [x] Plot\n', '- [x] Plot\n\n'],
  ])('Return %s', async (_effect, notes, expectedNotes) => {
    await renderEditor(createTaskFixture({ notes }));
    moveCaret(notes.length);

    enterText('Notes', `${notes}\n`);

    expect(screen.getByLabelText('Notes')).toHaveProp('value', expectedNotes);
  });

  it('Return continues the list before a line of text', async () => {
    await renderEditor(createTaskFixture({ notes: '- [x] Plot\nTen pages' }));
    moveCaret(10);

    enterText('Notes', '- [x] Plot\n\nTen pages');

    expect(screen.getByLabelText('Notes')).toHaveProp('value', '- [x] Plot\n- [ ] \nTen pages');
  });

  it('a second Return on iOS ends the list before a line of text', async () => {
    await renderEditor(createTaskFixture({ notes: '- [x] Plot\nTen pages' }));
    moveCaret(10);

    pressReturnOnIos(10);
    pressReturnOnIos(17);

    expect(screen.getByLabelText('Notes').props).toMatchObject({
      value: '- [x] Plot\n\nTen pages',
      selection: { start: 11, end: 11 },
    });
  });

  it('an empty step is not saved', async () => {
    const { store } = await renderEditor(createTaskFixture({ notes: '- [x] Plot' }));

    await pressButton('Add step');
    await pressButton('Save');

    expect(getFirstTask(store).notes).toBe('- [x] Plot');
  });
});

describe('a detail', () => {
  const renderDetail = (label: string, value: string) =>
    renderEditor(createTaskFixture({ details: [{ label, value }] }));

  it('is edited after a tap', async () => {
    const { store } = await renderDetail('Room', '214');

    await pressButton('Room, 214');
    enterText('Detail 1 value', '215');
    await pressButton('Save');

    expect(getFirstTask(store).details).toEqual([{ label: 'Room', value: '215' }]);
  });

  it.each([
    ['Upload', 'https://example.org/labs/4', 'https://example.org/labs/4'],
    ['Office', 'office@example.org', 'mailto:office@example.org'],
    ['Office', '+1 212 555 0142', 'tel:+12125550142'],
  ])('%s opens in its app', async (label, value, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderDetail(label, value);

    await pressButton(`Open ${label}`);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('with another scheme has no open button', async () => {
    await renderDetail('Script', 'javascript:alert(1)');

    expect(screen.queryByRole('button', { name: 'Open Script' })).toBeNull();
  });
});

describe('limits', () => {
  it.each([
    ['Title', 121, 'Shorten the title: 121 of 120 characters.'],
    ['Notes', 5001, 'Shorten the notes: 5,001 of 5,000 characters.'],
    ['Detail 1 label', 61, 'Shorten the label: 61 of 60 characters.'],
    ['Detail 1 value', 501, 'Shorten the value: 501 of 500 characters.'],
  ])(
    'keep a pasted %s of %d characters whole and block Save',
    async (label, length, expectedError) => {
      await renderEditor(createTaskFixture());
      await pressButton('Add detail');

      enterText(label, '😀'.repeat(length));
      await pressButton('Save');

      expect(screen.getByText(expectedError)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue('😀'.repeat(length));
    },
  );

  it('offer no 21st detail', async () => {
    const details = Array(19).fill({ label: 'Chapter', value: '1' });
    await renderEditor(createTaskFixture({ details }));

    await pressButton('Add detail');

    expect(screen.queryByRole('button', { name: 'Add detail' })).toBeNull();
  });
});

describe('a custom reminder', () => {
  const task = createTaskFixture({ reminderOffsetsMinutes: [45] });

  it('stays as a chip when it is unticked', async () => {
    await renderEditor(task);

    await pressControl('checkbox', '45 minutes before');

    expect(screen.getByRole('checkbox', { name: '45 minutes before' })).not.toBeChecked();
  });

  it('has one chip when it is unticked and added again', async () => {
    await renderEditor(task);
    await pressControl('checkbox', '45 minutes before');

    await addCustomReminder('45', 'minutes');

    expect(screen.getByRole('checkbox', { name: '45 minutes before' })).toBeChecked();
  });

  it.each(['๑๕', '१५'])('accepts the amount %s', async (amountText) => {
    await renderEditor(task);

    await addCustomReminder(amountText, 'minutes');

    expect(screen.getByRole('checkbox', { name: '15 minutes before' })).toBeChecked();
  });

  it('says when it will arrive', async () => {
    await renderEditor(task);

    await pressButton('Custom reminder');
    enterOffset('3', 'hours');

    expect(screen.getByText('You’ll be reminded Thu 11:20.')).toBeOnTheScreen();
  });

  it('promises nothing while notifications are off', async () => {
    await renderEditor(task, { permission: 'denied' });

    await pressButton('Custom reminder');

    expect(screen.queryByText(/be reminded/)).toBeNull();
    expect(screen.getByText(/^Reminders can’t reach you/)).toBeOnTheScreen();
  });

  it('can be added before the task has a date', async () => {
    await renderNewTask('Essay');

    await addCustomReminder('15', 'minutes');

    expect(screen.getByRole('checkbox', { name: '15 minutes before' })).toBeChecked();
  });

  describe('whose screen is open when another device adds a reminder', () => {
    async function renderWithRemoteReminder() {
      const task = createTaskFixture({ reminderOffsetsMinutes: [] });
      const app = await renderEditor(task);
      await pressButton('Custom reminder');
      await mergeRemoteEdit(app.store, task, {
        reminders: [{ offsetMinutes: 90, presetId: null }],
      });
      return app;
    }

    it('is added beside that reminder', async () => {
      const { store } = await renderWithRemoteReminder();

      enterOffset('45', 'minutes');
      await pressButton('Add');
      await pressButton('Save');

      expect(getFirstTask(store).reminders).toMatchObject([
        { offsetMinutes: 90 },
        { offsetMinutes: 45 },
      ]);
    });

    it('is refused when it repeats that reminder', async () => {
      await renderWithRemoteReminder();

      enterOffset('90', 'minutes');
      await pressButton('Add');

      expect(screen.getByRole('alert')).toHaveTextContent(/already/);
    });
  });
});
