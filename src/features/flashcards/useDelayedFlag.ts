import { useEffect, useState } from 'react';

/** Follows `flag`, but turns true only `delayMs` after it does. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [delayedFlag, setDelayedFlag] = useState(flag);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedFlag(flag), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, flag]);
  return flag && delayedFlag;
}
