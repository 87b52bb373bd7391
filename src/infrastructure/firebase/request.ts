import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';
import { FirebaseError } from 'firebase/app';

import { ServerUnreachableError } from '../../application/services/sync';

const REQUEST_TIMEOUT_MS = 20_000;

const UNREACHABLE_CODES = [
  'auth/network-request-failed',
  'auth/timeout',
  'unavailable',
  'deadline-exceeded',
  // A callable reports a failed connection as an internal error.
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}

/**
 * Rejects with `ServerUnreachableError` when `request` times out or finds no connection. A Firestore
 * write that timed out stays pending in the SDK and can still reach the server.
 */
export async function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(() => request, REQUEST_TIMEOUT_MS);
  } catch (error) {
    const isUnreachable = error instanceof TimeoutError || hasErrorCode(error, UNREACHABLE_CODES);
    throw isUnreachable ? new ServerUnreachableError(String(error)) : error;
  }
}
