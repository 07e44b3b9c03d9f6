import { AppRegistry, NativeModules } from 'react-native';

import { HOUR_MS } from '@/domain/time/instant';
import { PALETTES } from '@/theme/colors';

import { createAndroidWidgetHost, registerAndroidWidgetHandler } from './android-widget-host';
import appConfig from '../../../app.config';
import { FakeDevice } from '../../../dev/fakes/fake-device';
import { FakeLogger } from '../../../dev/fakes/fake-logger';
import { MemoryStorage } from '../../../dev/fakes/memory-storage';
import { NEW_YORK_REGION, NOW_MS } from '../../../test/support/fixtures';
import { createPayloadFixture, createTaskDueIn } from '../../../test/support/widget-fixtures';
import { listTexts } from '../../../test/support/widget-tree';

const mockWidgetInfo = { widgetName: 'NextDeadline', widgetId: 1, width: 160, height: 190 };
// Only the native module is replaced. The library looks it up when it loads.
jest.mock('react-native-android-widget', () => {
  require('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName: string) => [{ ...mockWidgetInfo, widgetName }],
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const drawWidgetMock = jest.mocked(NativeModules.AndroidWidget.drawWidgetById);
const payload = createPayloadFixture([createTaskDueIn('Invoice', HOUR_MS)]);

function createServices() {
  return {
    device: new FakeDevice(NEW_YORK_REGION),
    logger: new FakeLogger(),
    storage: new MemoryStorage(),
  };
}

async function publishPayload() {
  const services = createServices();
  await createAndroidWidgetHost(services).publishSnapshot(payload);
  return services;
}

async function runHeadlessTask(
  services: ReturnType<typeof createServices>,
  widgetAction = 'WIDGET_UPDATE',
) {
  const registerSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerAndroidWidgetHandler(services);
  const [, getTask] = registerSpy.mock.lastCall!;
  drawWidgetMock.mockClear();
  await getTask()({ ...mockWidgetInfo, widgetAction });
}

function listDrawnTexts() {
  return listTexts(drawWidgetMock.mock.lastCall![0].light);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  drawWidgetMock.mockClear();
});

describe('createAndroidWidgetHost', () => {
  it('redraws each widget named in the app config', async () => {
    const [, pluginOptions] = appConfig.plugins.find(
      ([name]) => name === 'react-native-android-widget',
    );

    await publishPayload();

    expect(drawWidgetMock.mock.calls.map(([, name]) => name)).toEqual(
      pluginOptions.widgets.map(({ name }) => name),
    );
  });

  it('draws a light and a dark tree', async () => {
    await publishPayload();

    expect(drawWidgetMock.mock.lastCall![0]).toMatchObject({
      light: { props: { backgroundColor: PALETTES.light.surface } },
      dark: { props: { backgroundColor: PALETTES.dark.surface } },
    });
  });

  it('rejects when storage cannot be written', async () => {
    const services = createServices();
    services.storage.shouldFailWrites = true;

    await expect(createAndroidWidgetHost(services).publishSnapshot(payload)).rejects.toThrow();
  });
});

describe('registerAndroidWidgetHandler', () => {
  it.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
    'draws the stored payload on %s',
    async (widgetAction) => {
      await runHeadlessTask(await publishPayload(), widgetAction);

      expect(listDrawnTexts()).toContain('Invoice');
    },
  );

  it('computes the countdown at the time of the redraw', async () => {
    const services = await publishPayload();
    jest.setSystemTime(NOW_MS + 4 * HOUR_MS);

    await runHeadlessTask(services);

    expect(listDrawnTexts()).toContain('Overdue 3h');
  });

  it('uses the zone at the time of the redraw', async () => {
    const services = await publishPayload();
    services.device.region = { ...NEW_YORK_REGION, timeZone: 'Asia/Tokyo' };

    await runHeadlessTask(services);

    expect(listDrawnTexts()).toContain('Wed 05:20');
  });

  it('asks to open the app when no payload is stored', async () => {
    await runHeadlessTask(createServices());

    expect(listDrawnTexts()).toContain('Open Dueline');
  });

  it('asks to open the app when storage cannot be read', async () => {
    const services = await publishPayload();
    services.storage.shouldFailReads = true;

    await runHeadlessTask(services);

    expect(listDrawnTexts()).toContain('Open Dueline');
  });

  it('logs why storage cannot be read', async () => {
    const services = await publishPayload();
    services.storage.shouldFailReads = true;

    await runHeadlessTask(services);

    expect(services.logger.errors).toMatchObject([{ cause: expect.any(Error) }]);
  });
});
