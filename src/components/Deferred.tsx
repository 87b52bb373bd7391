import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a second render, so that the frame that responds to a tap does not wait for them. */
export function Deferred({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return useDeferredValue(true, false) && children;
}
