import type { Unsubscribe } from '../../src/application/services/device';

type FakeMonitor<Status> = Readonly<{
  subscribe(listener: (status: Status) => void): Unsubscribe;
  setStatus(status: Status): void;
}>;

/** A network or foreground monitor whose status is set by the caller. */
export function createFakeMonitor<Status>(initialStatus: Status): FakeMonitor<Status> {
  const listeners = new Set<(status: Status) => void>();
  let currentStatus = initialStatus;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentStatus);
      return () => listeners.delete(listener);
    },
    setStatus(status) {
      currentStatus = status;
      listeners.forEach((listener) => listener(status));
    },
  };
}
