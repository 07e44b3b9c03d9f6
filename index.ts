import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import {
  createAndroidWidgetHost,
  registerAndroidWidgetHandler,
} from '@/adapters/android-widget/android-widget-host';
import { asyncKeyValueStorage as storage } from '@/adapters/async-key-value-storage';
import { consoleLogger as logger } from '@/adapters/console-logger';
import { expoDevice as device } from '@/adapters/expo-device';
import { createExpoFileTransfer } from '@/adapters/expo-file-transfer';
import { createExpoNotifier } from '@/adapters/expo-notifier';
import { createICloudSync } from '@/adapters/icloud-sync';
import { createIosWidgetHost } from '@/adapters/ios-widget/ios-widget-host';
import { createApp } from '@/create-app';

import { iCloudSyncModule } from './modules/icloud-sync';

const isAndroid = Platform.OS === 'android';

if (isAndroid) registerAndroidWidgetHandler({ device, logger, storage });

registerRootComponent(
  createApp({
    device,
    logger,
    storage,
    notifier: createExpoNotifier(),
    cloudSync: iCloudSyncModule && createICloudSync(iCloudSyncModule),
    widgetHost: isAndroid ? createAndroidWidgetHost({ device, storage }) : createIosWidgetHost(),
    fileTransfer: createExpoFileTransfer(logger),
  }),
);
