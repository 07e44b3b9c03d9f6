import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` just after its parent, so that a sheet or a screen starts to slide in at once. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  const shouldMount = useDeferredValue(true, false);
  return shouldMount ? children : null;
}
