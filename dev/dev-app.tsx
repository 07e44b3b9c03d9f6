import { createApp } from '@/create-app';
import { ThemeProvider } from '@/hooks/use-theme';
import { getLinkingURL } from 'expo-linking';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { installBrowserPolyfills } from './browser-polyfills';
import { createDevServices } from './create-dev-services';
import { parseLaunchOptions } from './launch-options';
import { NotificationBanner } from './notification-banner';

async function createRootElement(): Promise<ReactElement> {
  const options = parseLaunchOptions(getLinkingURL());
  if (Platform.OS === 'web') installBrowserPolyfills(options.fontScale);
  const services = await createDevServices(options);
  const App = createApp(services);
  return (
    <>
      <App />
      <ThemeProvider>
        <NotificationBanner notifier={services.notifier} />
      </ThemeProvider>
    </>
  );
}

const rootElementPromise = createRootElement();

/** The app on stand-in services. */
export function DevApp(): ReactElement | null {
  const [rootElement, setRootElement] = useState<ReactElement | null>(null);
  useEffect(() => {
    void rootElementPromise.then(setRootElement);
  }, []);
  return rootElement;
}
