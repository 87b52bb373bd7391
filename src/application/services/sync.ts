import type { Entitlement } from '../../domain/entitlement';
import type { ErrorReport } from '../../domain/errorReport';
import type { SyncedCollection } from '../../storage/collections';
import type { Receipt } from './billing';
import type { Unsubscribe } from './device';

/** A request timed out or found no connection. It is expected, so it is retried and not reported. */
export class ServerUnreachableError extends Error {}

/** `initialDownload` is the platform's first download, which can discard keys written before it. */
export type SyncKeyEvent = 'keysChanged' | 'accountChanged' | 'initialDownload';

/** The sync keys in the learner's platform account. */
export type SyncKeyStore = Readonly<{
  /** Resolves to `null` when the device has no platform account. */
  listKeys(): Promise<string[] | null>;
  publishKey(syncKey: string): Promise<void>;
  removeKey(syncKey: string): Promise<void>;
  subscribe(listener: (event: SyncKeyEvent) => void): Unsubscribe;
}>;

export type RemoteChanges = Readonly<{
  /** Unvalidated document data. */
  documentById: Readonly<Record<string, unknown>>;
  /** The `syncedAt` up to which the collection has been received, or 0 if that is unknown. */
  cursor: number;
}>;

export type VerificationRequest = Readonly<{
  receipt: Receipt | null;
  source: Entitlement['source'];
}>;

export type VerificationResponse = Readonly<{
  /** `null` when the server has never recorded a purchase for this user. */
  entitlement: Entitlement | null;
  receiptStatus: 'valid' | 'pending' | 'revoked' | 'invalid' | 'unavailable' | 'absent';
}>;

/** The server calls of one signed-in user. Every request has a timeout. */
export type FirebaseClient = Readonly<{
  uid: string;
  /** Reopens the connection now, instead of after the SDK's own backoff. */
  reconnect(): Promise<void>;
  pullChanges(collection: SyncedCollection, cursor: number): Promise<RemoteChanges>;
  pullDocument(collection: SyncedCollection, id: string): Promise<RemoteChanges>;
  /** Also delivers this device's own writes, once the server has accepted them. */
  subscribeToChanges(
    collection: SyncedCollection,
    cursor: number,
    onChanges: (changes: RemoteChanges) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  /** `refused` means that the rules rejected `record`, normally because it is stale. */
  pushRecord(
    collection: SyncedCollection,
    id: string,
    record: object,
  ): Promise<'accepted' | 'refused'>;
  /** Idempotent. */
  sendReport(report: ErrorReport): Promise<void>;
  /** Deletes the user's study documents and reports, and then the user. */
  deleteAccount(): Promise<void>;
  verifyEntitlement(request: VerificationRequest): Promise<VerificationResponse>;
  /** Does not call `onEntitlement` while the document is missing. Fails after a uid change. */
  subscribeToEntitlement(
    onEntitlement: (entitlement: Entitlement) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
}>;

export type FirebaseAuth = Readonly<{
  /** Runs one `task` at a time. Call the other methods inside it: they share the current user. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves to `null` unless the current user is anonymous. */
  findAnonymousClient(): Promise<FirebaseClient | null>;
  /** Keeps the current user if it is anonymous, and otherwise creates one. */
  signInAnonymously(): Promise<FirebaseClient>;
  /** Resolves to `null` when no user is linked to `syncKey`. */
  signInWithKey(syncKey: string): Promise<FirebaseClient | null>;
  /** Signs in anonymously and links that user to `syncKey`. */
  linkKey(syncKey: string): Promise<void>;
  signOut(): Promise<void>;
}>;

export type SyncServices = Readonly<{
  /** Loads the SDK on the first call. `null` in a build with no Firebase configuration. */
  loadFirebase: (() => Promise<FirebaseAuth>) | null;
  syncKeyStore: SyncKeyStore;
  /** Returns 256 random bits in hexadecimal. */
  createSyncKey(): string;
}>;
