import { useDeferredValue } from 'react';

/** False in a component's first render and true from a second, interruptible one that follows it. */
export function useDeferredMount(): boolean {
  return useDeferredValue(true, false);
}
