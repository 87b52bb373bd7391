import { NOW, parseTime, PRO_RECORDS } from '../../../tests/support/builders';
import { loadTestStore, stubFirebase } from '../../../tests/support/testServices';
import { timeChanged } from '../deviceSlice';
import { selectIsPro } from '../selectors/records';
import { acquirePro } from './purchaseThunks';
import { selectPendingPurchase, verifyEntitlement } from './verification';

describe('a stored receipt that the server cannot verify', () => {
  const receipt = { store: 'fakeStore', token: 'stale', transactionId: '1' };

  function loadWithStaleReceipt() {
    return loadTestStore({
      records: { pendingPurchase: { main: { status: 'unverified', receipt, source: 'store' } } },
      loadFirebase: stubFirebase({
        verifyEntitlement: async (request) =>
          request.receipt.token === 'stale'
            ? { entitlement: null, receiptStatus: 'unavailable' }
            : { entitlement: PRO_RECORDS.entitlement.main, receiptStatus: 'valid' },
      }),
    });
  }

  it('is replaced by the store’s current receipt', async () => {
    const { store, services } = loadWithStaleReceipt();
    await services.billing.buy();

    await store.dispatch(verifyEntitlement());

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('is cleared by a restore that finds no purchase', async () => {
    const { store } = loadWithStaleReceipt();

    await store.dispatch(acquirePro('restore'));

    expect(selectPendingPurchase(store.getState())).toBeUndefined();
  });
});

it.each([
  ['2027-05-13T11:59', 'awaitingApproval'],
  ['2027-05-13T12:00', undefined],
])('at %s, an approval requested on 10 May has the status %s', async (time, expectedStatus) => {
  const { store, services } = loadTestStore({ clock: { now: () => NOW } });
  services.billing.setOutcome('pending');
  await store.dispatch(acquirePro('store'));

  store.dispatch(timeChanged(parseTime(time)));

  expect(selectPendingPurchase(store.getState())?.status).toBe(expectedStatus);
});
