import type { Language } from '../../domain/language';
import type { Random } from '../../domain/random';
import type { KeyValueStore } from '../../storage/keyValueStore';

export type Unsubscribe = () => void;

export type Clock = Readonly<{ now(): number }>;

export type NetworkMonitor = Readonly<{
  /** Calls `listener` with the current status and on each change. `null` means unknown. */
  subscribe(listener: (online: boolean | null) => void): Unsubscribe;
}>;

export type ForegroundMonitor = Readonly<{
  subscribe(listener: (foreground: boolean) => void): Unsubscribe;
}>;

export type CrashReporter = Readonly<{ recordError(error: unknown): void }>;

export type DeviceServices = Readonly<{
  keyValueStore: KeyValueStore;
  clock: Clock;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  crashReporter: CrashReporter;
  random: Random;
  createId(): string;
  getDeviceLanguage(): Language;
  /** Stable for this installation, and not carried to another device by a backup. */
  deviceId: string;
  appVersion: string;
  privacyPolicyUrl: string | null;
}>;
