import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { removeAllToasts } from '@/components/overlay/toast-store';
import { type Runtime, RuntimeContext } from '@/hooks/use-runtime';
import { ThemeProvider } from '@/hooks/use-theme';

/** Starts `runtime` and provides it, with the theme, to every screen. */
export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  useEffect(() => {
    void runtime.start();
    // An Undo acts on this runtime's store, so it must not outlive it.
    return removeAllToasts;
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <ThemeProvider>
        <KeyboardProvider preload={false}>{children}</KeyboardProvider>
      </ThemeProvider>
    </RuntimeContext>
  );
}
