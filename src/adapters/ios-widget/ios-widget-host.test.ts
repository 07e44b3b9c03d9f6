import { createWidget } from 'expo-widgets';

import { DAY_MS } from '@/domain/time/instant';

import { createIosWidgetHost } from './ios-widget-host';
import { createIosWidgetEntries } from './ios-widget-props';
import appConfig from '../../../app.config';
import { createPayloadFixture, createTaskDueIn } from '../../../test/support/widget-fixtures';

const mockUpdateTimeline = jest.fn();
jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => ({ updateTimeline: mockUpdateTimeline })),
}));

const payload = createPayloadFixture([createTaskDueIn('Report', DAY_MS)]);

function listLeafValues(value: unknown): unknown[] {
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(listLeafValues)
    : [value];
}

describe('createIosWidgetHost', () => {
  it('registers the compiled layout under the name in the app config', async () => {
    const [, pluginOptions] = appConfig.plugins.find(([name]) => name === 'expo-widgets');

    await createIosWidgetHost().publishSnapshot(payload);

    expect(createWidget).toHaveBeenLastCalledWith(
      pluginOptions.widgets[0].name,
      expect.stringMatching(/^function/),
    );
  });

  it('writes the timeline of the payload', async () => {
    await createIosWidgetHost().publishSnapshot(payload);

    expect(mockUpdateTimeline).toHaveBeenLastCalledWith(createIosWidgetEntries(payload));
  });

  it.each([
    ['a task', payload],
    ['no task', createPayloadFixture([])],
  ])('writes only property list values for %s', async (_description, publishedPayload) => {
    await createIosWidgetHost().publishSnapshot(publishedPayload);

    const valueTypes = listLeafValues(mockUpdateTimeline.mock.lastCall).map(
      (value) => typeof value,
    );
    expect(new Set(valueTypes)).toEqual(new Set(['string', 'number']));
  });

  it('rejects when the native write throws', async () => {
    mockUpdateTimeline.mockImplementationOnce(() => {
      throw new Error('Simulated write failure');
    });

    await expect(createIosWidgetHost().publishSnapshot(payload)).rejects.toThrow('Simulated');
  });
});
