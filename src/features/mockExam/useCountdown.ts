import { useIsFocused } from '@react-navigation/native';
import { millisecondsInSecond } from 'date-fns/constants';
import { noop } from 'es-toolkit/function/noop';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../application/hooks';
import { getRemainingMs } from '../../domain/mockExam';

const POLL_INTERVAL_MS = 100;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function subscribeToNothing(): () => void {
  return noop;
}

/** Derives a value from the seconds until `endsAt`, and re-renders a focused screen when it changes. */
export function useCountdown<Value>(
  endsAt: number,
  deriveValue: (remainingSeconds: number) => Value,
): Value {
  const { clock } = useServices();
  const subscribe = useIsFocused() ? subscribeToTicks : subscribeToNothing;
  return useSyncExternalStore(subscribe, () =>
    deriveValue(Math.ceil(getRemainingMs(endsAt, clock.now()) / millisecondsInSecond)),
  );
}
