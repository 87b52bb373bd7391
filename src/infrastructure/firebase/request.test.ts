import { noop } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';

import { ServerUnreachableError } from '../../application/services/sync';
import { awaitResponse } from './request';

jest.useFakeTimers();

it('rejects a request that stays pending for 20 s', async () => {
  const response = awaitResponse(new Promise(noop));

  jest.advanceTimersByTime(20_000);

  await expect(response).rejects.toBeInstanceOf(ServerUnreachableError);
});

it.each(['unavailable', 'auth/network-request-failed'])(
  'treats %s as unreachable',
  async (code) => {
    const response = awaitResponse(Promise.reject(new FirebaseError(code, 'No connection')));

    await expect(response).rejects.toBeInstanceOf(ServerUnreachableError);
  },
);

it('passes any other error on', async () => {
  const error = new FirebaseError('permission-denied', 'Refused');

  await expect(awaitResponse(Promise.reject(error))).rejects.toBe(error);
});
