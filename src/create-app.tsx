import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppProviders } from '@/features/shell/app-providers';

import { createRuntime, type Services } from './create-runtime';
import { routeContext } from './route-context';

/** Returns the root component of an app that runs on `services`. */
export function createApp(services: Services): ComponentType {
  const runtime = createRuntime(services);
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
