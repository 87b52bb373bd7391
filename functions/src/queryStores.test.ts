import * as logger from 'firebase-functions/logger';

import { queryStores } from './queryStores';
import type { StoreVerifier } from './storeVerifier';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const RECEIPT = { store: 'appStore', token: 'jws' };
const TRANSACTION = { store: 'appStore', id: '1', isSandbox: false, status: 'valid' } as const;
const NETWORK_ERROR = new Error('ECONNRESET');

const verifier: StoreVerifier = {
  store: 'appStore',
  verifyReceipt: async () => TRANSACTION,
  fetchStatus: async () => 'revoked',
};
const unreachableVerifier: StoreVerifier = {
  store: 'googlePlay',
  verifyReceipt: () => Promise.reject(NETWORK_ERROR),
  fetchStatus: () => Promise.reject(NETWORK_ERROR),
};
const verifiers = [verifier, unreachableVerifier];

beforeEach(() => jest.clearAllMocks());

it('refreshes recorded transactions when the receipt is absent', async () => {
  expect(await queryStores(verifiers, null, [TRANSACTION])).toEqual({
    receiptStatus: 'absent',
    transactions: [{ ...TRANSACTION, status: 'revoked' }],
  });
});

it('queries once for a receipt that is already recorded', async () => {
  expect(await queryStores(verifiers, RECEIPT, [TRANSACTION])).toEqual({
    receiptStatus: 'valid',
    transactions: [TRANSACTION],
  });
});

it('reports a receipt from an unknown store as invalid', async () => {
  expect(await queryStores(verifiers, { ...RECEIPT, store: 'otherStore' }, [])).toEqual({
    receiptStatus: 'invalid',
    transactions: [],
  });
});

it('reports a receipt as unavailable when its store is unreachable', async () => {
  expect(await queryStores(verifiers, { ...RECEIPT, store: 'googlePlay' }, [])).toEqual({
    receiptStatus: 'unavailable',
    transactions: [],
  });
});

it('omits only the transactions of an unreachable store', async () => {
  const results = await queryStores(verifiers, RECEIPT, [{ ...TRANSACTION, store: 'googlePlay' }]);

  expect(results.transactions).toEqual([TRANSACTION]);
});

it('logs the error of an unreachable store', async () => {
  await queryStores(verifiers, null, [{ ...TRANSACTION, store: 'googlePlay' }]);

  expect(logger.error).toHaveBeenCalledWith(
    'fetchStatus failed for store googlePlay',
    NETWORK_ERROR,
  );
});
