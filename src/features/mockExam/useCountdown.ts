import { millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../application/hooks';
import { getRemainingMs } from '../../domain/mockExam';

const POLL_INTERVAL_MS = 100;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Derives a value from the seconds until `endsAt`, and re-renders only when that value changes. */
export function useCountdown<Value>(
  endsAt: number,
  deriveValue: (remainingSeconds: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () =>
    deriveValue(Math.ceil(getRemainingMs(endsAt, clock.now()) / millisecondsInSecond)),
  );
}
