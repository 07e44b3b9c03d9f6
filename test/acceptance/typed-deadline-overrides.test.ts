import { screen } from '@testing-library/react-native';

import {
  getFirstTask,
  getShownDeadline,
  renderEditor,
  renderNewTask,
  typeCharacters,
} from '../support/editor-actions';
import { createTaskFixture } from '../support/fixtures';
import {
  enterText,
  pressButton,
  pressControl,
  selectTimeZone,
  submitDateSheet,
} from '../support/user-actions';

const TYPED_TITLE = 'Grant report fri 5pm Berlin';

describe('typing and picking', () => {
  it('a typed time keeps a picked day', async () => {
    await renderNewTask('Essay');
    await pressControl('radio', 'Friday');

    enterText('Title', 'Essay at 9am');

    expect(getShownDeadline()).toBe('Fri 15 Jan 09:00');
  });

  it('a typed day keeps a picked time', async () => {
    await renderNewTask('Essay');
    await pressButton('Choose a date');
    await submitDateSheet({ day: /20 January/, time: '09:30' });

    enterText('Title', 'Essay due Jan 29');

    expect(getShownDeadline()).toBe('Fri 29 Jan 09:30');
  });

  it('a picked time keeps a typed day', async () => {
    const { store } = await renderNewTask('Essay due Jan 29');

    await pressButton(/^Time, /);
    await submitDateSheet({ time: '09:00' });
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Essay',
      deadlineUtc: '2027-01-29T14:00:00.000Z',
    });
  });

  it('a picked day replaces a typed one, whose words stay in the title', async () => {
    const { store } = await renderNewTask('Slides friday');

    await pressButton(/^Date, /);
    await submitDateSheet({ day: /14 January/ });
    enterText('Title', 'New slides friday');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'New slides friday',
      deadlineUtc: '2027-01-14T22:00:00.000Z',
    });
  });

  it.each([' for history', ' lab'])(
    'a picked day outlasts typing "%s" after the phrase',
    async (text) => {
      await renderNewTask('Essay friday 9am');
      await pressButton(/^Date, /);
      await submitDateSheet({ day: /20 January/ });

      typeCharacters(text);

      expect(getShownDeadline()).toBe('Wed 20 Jan 09:00');
    },
  );

  it('a phrase that is typed again replaces the picked day', async () => {
    await renderNewTask('Essay friday 9am');
    await pressButton(/^Date, /);
    await submitDateSheet({ day: /20 January/ });
    enterText('Title', 'Essay');

    enterText('Title', 'Essay friday 9am');

    expect(getShownDeadline()).toBe('Fri 15 Jan 09:00');
  });

  it('a picked zone replaces a typed one', async () => {
    const { store } = await renderNewTask(TYPED_TITLE);

    await selectTimeZone('Tokyo');
    await pressButton('Save');

    expect(getFirstTask(store).deadlineUtc).toBe('2027-01-15T08:00:00.000Z');
  });

  it('deleting a typed day brings back the picked one', async () => {
    await renderNewTask('Essay');
    await pressControl('radio', 'Tomorrow');
    enterText('Title', 'Essay friday');

    enterText('Title', 'Essay');

    expect(getShownDeadline()).toBe('Wed 13 Jan 17:00');
  });
});

describe('on a saved task', () => {
  const task = createTaskFixture();

  it('a typed deadline is not applied by Save', async () => {
    const { store } = await renderEditor(task);

    enterText('Title', TYPED_TITLE);
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: TYPED_TITLE,
      deadlineUtc: task.deadlineUtc,
    });
  });

  it('a typed day is offered at the time of the task', async () => {
    const { store } = await renderEditor(task);
    enterText('Title', 'Report monday');

    await pressControl('radio', 'Mon 14:20');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Report',
      deadlineUtc: '2027-01-18T19:20:00.000Z',
    });
  });

  it('a chosen reading outlasts typing after its phrase', async () => {
    const { store } = await renderEditor(task);
    enterText('Title', 'Report monday');
    await pressControl('radio', 'Mon 14:20');

    typeCharacters(' for class');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Report for class',
      deadlineUtc: '2027-01-18T19:20:00.000Z',
    });
  });

  it('a phrase that was already in the title is not offered', async () => {
    await renderEditor(createTaskFixture({ title: TYPED_TITLE }));

    enterText('Title', `Final ${TYPED_TITLE}`);

    expect(screen.queryByRole('radio')).toBeNull();
  });
});
