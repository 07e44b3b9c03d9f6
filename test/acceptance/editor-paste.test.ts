import { screen } from '@testing-library/react-native';

import {
  getFirstTask,
  renderEditor,
  renderNewTask,
  typeCharacters,
} from '../support/editor-actions';
import { createTaskFixture } from '../support/fixtures';
import { advanceClock } from '../support/render-app';
import { enterText, pressButton } from '../support/user-actions';

describe('a paste', () => {
  const LIST = 'Abstract: Feb 3\nPaper: Feb 10';
  const EMAIL =
    'Hello everyone, thank you for the lively discussion in the seminar. Please send me your revised essay, with the bibliography attached, by Friday 5pm.';

  it('with two deadlines opens the review screen', async () => {
    await renderNewTask(LIST);
    await advanceClock();

    expect(screen.getByRole('button', { name: 'Add 2 deadlines' })).toBeOnTheScreen();
  });

  it('with two deadlines stays in the title of a saved task', async () => {
    await renderEditor(createTaskFixture());

    enterText('Title', LIST);

    expect(screen.getByLabelText('Title')).toHaveProp('value', LIST);
  });

  it('with one deadline that is too long for a title goes into the notes', async () => {
    const { store } = await renderNewTask(EMAIL);

    typeCharacters('Essay on monetary policy');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Essay on monetary policy',
      notes: EMAIL,
      deadlineUtc: '2027-01-15T22:00:00.000Z',
    });
  });

  it('is not inferred from the autocorrection of a word in a title that is too long', async () => {
    await renderNewTask('');
    typeCharacters(EMAIL.replace('the seminar', 'teh seminar'));

    enterText('Title', EMAIL);

    expect(screen.getByLabelText('Title')).toHaveProp('value', EMAIL);
  });
});
