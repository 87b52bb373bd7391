import type { KeyValueStore } from '../../src/storage/keyValueStore';
import { createFakeBilling, FAKE_REFUSAL_MESSAGE, type FakeBilling } from './fakeBilling';
import { createMemoryStore } from './memoryStore';

let storage: KeyValueStore;
let billing: FakeBilling;

jest.useFakeTimers();

beforeEach(() => {
  storage = createMemoryStore();
  billing = createFakeBilling(storage);
});

it('keeps a purchase across a relaunch', async () => {
  const result = await billing.buy();

  expect(await createFakeBilling(storage).restore()).toEqual(result);
});

it.each([
  ['refuse', { status: 'refused', message: FAKE_REFUSAL_MESSAGE }],
  ['cancel', { status: 'cancelled' }],
  ['pending', { status: 'pending' }],
  ['timeout', { status: 'timedOut' }],
] as const)('resolves buy under outcome %s to %j', async (outcome, expectedResult) => {
  billing.setOutcome(outcome);

  const result = billing.buy();
  await jest.runAllTimersAsync();

  expect(await result).toEqual(expectedResult);
});

it('owns a pending purchase only after its approval', async () => {
  billing.setOutcome('pending');
  await billing.buy();
  expect(await billing.isPro()).toBe(false);

  billing.approvePendingPurchase();

  expect(await billing.isPro()).toBe(true);
});

it("owns another device's purchase only after a restore", async () => {
  billing.addPurchaseFromOtherDevice();
  expect(await billing.isPro()).toBe(false);

  await billing.restore();

  expect(await billing.isPro()).toBe(true);
});

it('has nothing to restore after a refund', async () => {
  await billing.buy();

  await billing.refundPurchase();

  expect(await billing.restore()).toEqual({ status: 'notOwned' });
});

it('records a refund before it notifies subscribers', async () => {
  const events: string[] = [];
  billing = createFakeBilling(storage, async () => {
    events.push('recorded');
  });
  billing.subscribeToUpdates(() => events.push('notified'));
  await billing.buy();

  await billing.refundPurchase();

  expect(events).toEqual(['recorded', 'notified']);
});
