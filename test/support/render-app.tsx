import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { createRuntime } from '@/create-runtime';
import { AppProviders } from '@/features/shell/app-providers';

import { createFakeServices, type FakeServices, type ServiceOptions } from './fake-services';
import { NOW_MS } from './fixtures';
import { setLaunchUrl } from './linking';
import { routeContext } from './route-context';

/** Covers the app's animations and the delay of its store subscribers, but not the sync debounce. */
const DEFAULT_ADVANCE_MS = 500;

interface AppOptions extends ServiceOptions {
  nowMs?: number;
  launchUrl?: string;
  /** Replaces the services that the other options describe. */
  services?: FakeServices;
}

export async function advanceClock(durationMs = DEFAULT_ADVANCE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs an event that comes from outside the screens, and waits for its effects. */
export async function emitExternalEvent(emitEvent: () => void) {
  await act(async () => emitEvent());
  await advanceClock();
}

/** Renders the real routes on fake services and a fake clock, and waits for the launch. */
export async function renderApp(options: AppOptions = {}) {
  jest.useFakeTimers({ now: options.nowMs ?? NOW_MS });
  setLaunchUrl(options.launchUrl ?? 'dueline://');
  const services = options.services ?? createFakeServices(options);
  const runtime = createRuntime(services);

  render(
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>,
  );
  await advanceClock(0);
  await advanceClock();

  return {
    ...services,
    store: runtime.store,
    /** Closes the app, runs `whileClosed`, and launches it again on the same services. */
    async restartApp(whileClosed?: () => void) {
      await advanceClock();
      screen.unmount();
      runtime.stop();
      whileClosed?.();
      return renderApp({ services, nowMs: Date.now() });
    },
  };
}
