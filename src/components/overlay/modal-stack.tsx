import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { OverlayHost } from './overlay-host';
import { ToastHost } from './toast-host';

/** The navigator of a modal route, with its own hosts. `children` render inside those hosts. */
export function ModalStack({ children }: PropsWithChildren): ReactElement {
  return (
    <OverlayHost>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
      {children}
    </OverlayHost>
  );
}
