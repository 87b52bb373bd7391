import { useLayoutEffect, useRef } from 'react';

const TAP_GUARD_MS = 300;

/**
 * Returns a function that runs an action unless `buttonsKey` changed, or the component mounted, in
 * the last 300 ms. It stops the second tap of a double tap from pressing the button that replaced
 * the first one.
 */
export function useTapGuard(buttonsKey?: string): (action: () => void) => void {
  const changedAt = useRef(0);
  useLayoutEffect(() => {
    changedAt.current = performance.now();
  }, [buttonsKey]);

  return (action) => {
    if (performance.now() - changedAt.current >= TAP_GUARD_MS) action();
  };
}
