import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { serializeDocument } from '@/domain/records/documents';
import { parseWidgetPayload, type WidgetPayload } from '@/domain/widgets/widget-snapshot';
import type { Device } from '@/services/device';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Logger } from '@/services/logger';
import type { WidgetHost } from '@/services/widget-host';

import { ANDROID_WIDGET_NAMES, renderWidget } from './render-widget';

const PAYLOAD_KEY = 'dueline/widget/payload';

interface AndroidWidgetServices {
  readonly device: Device;
  readonly logger: Logger;
  readonly storage: KeyValueStorage;
}

/** Resolves to null when the payload is missing, invalid or unreadable. */
async function readPayload({
  storage,
  logger,
}: AndroidWidgetServices): Promise<WidgetPayload | null> {
  try {
    const text = new Map(await storage.readEntries(PAYLOAD_KEY)).get(PAYLOAD_KEY);
    return text === undefined ? null : parseWidgetPayload(text);
  } catch (error) {
    logger.logError('Reading the widget payload failed', error);
    return null;
  }
}

/** Uses the device's current region, because the user may have traveled since the last publish. */
function renderCurrentWidget(
  payload: WidgetPayload | null,
  widgetInfo: WidgetInfo,
  device: Device,
): WidgetRepresentation {
  return renderWidget(payload && { ...payload, region: device.getRegion() }, {
    ...widgetInfo,
    nowMs: device.getNowMs(),
    fontScale: PixelRatio.getFontScale(),
  });
}

export function createAndroidWidgetHost({
  device,
  storage,
}: Omit<AndroidWidgetServices, 'logger'>): WidgetHost {
  return {
    async publishSnapshot(payload) {
      await storage.writeEntries([[PAYLOAD_KEY, serializeDocument(payload)]]);
      for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderCurrentWidget(payload, widgetInfo, device),
        });
      }
    },
  };
}

/**
 * Registers the headless task that draws a widget when it is added, resized or due for its periodic
 * update. Call it at the top level of the entry file, because Android mounts no component for it.
 */
export function registerAndroidWidgetHandler(services: AndroidWidgetServices): void {
  registerWidgetTaskHandler(async (event) => {
    if (event.widgetAction === 'WIDGET_DELETED') return;
    const payload = await readPayload(services);
    event.renderWidget(renderCurrentWidget(payload, event.widgetInfo, services.device));
  });
}
