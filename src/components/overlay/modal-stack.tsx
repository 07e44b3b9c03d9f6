import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { OverlayHost } from './overlay-host';

/** The navigator of a modal route, with its own `OverlayHost`, inside which `children` render. */
export function ModalStack({ children }: PropsWithChildren): ReactElement {
  return (
    <OverlayHost>
      <Stack screenOptions={{ headerShown: false }} />
      {children}
    </OverlayHost>
  );
}
