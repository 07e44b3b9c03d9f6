import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createTaskFixture } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { longPressRow, pressButton } from '../support/user-actions';

it('shows and logs a failure of the share sheet', async () => {
  const cause = new Error('No activity');
  jest.spyOn(Share, 'share').mockRejectedValue(cause);
  const { logger } = await renderApp({ tasks: [createTaskFixture({ title: 'Paper' })] });

  await longPressRow('Paper');
  await pressButton('Share');

  expect(screen.getByText('Couldn’t share this deadline')).toBeOnTheScreen();
  expect(logger.errors).toMatchObject([{ cause }]);
});
