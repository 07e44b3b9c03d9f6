import { createApp } from '@/create-app';
import { ThemeProvider } from '@/hooks/use-theme';
import { getLinkingURL } from 'expo-linking';
import { type ReactElement, useEffect, useState } from 'react';
import { Dimensions } from 'react-native';

import { createDevServices } from './create-dev-services';
import { parseLaunchOptions } from './launch-options';
import { NotificationBanner } from './notification-banner';

/** A browser has no system text size, and always reports a scale of 1. */
function overrideFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}

async function createRootElement(): Promise<ReactElement> {
  const options = parseLaunchOptions(getLinkingURL());
  if (options.fontScale) overrideFontScale(options.fontScale);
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
