import { applyVerification, type EntitlementDocument, type Verification } from './entitlement';
import type { StoreTransaction, TransactionStatus } from './storeVerifier';

function buildTransaction(id: string, status: TransactionStatus): StoreTransaction {
  return { store: 'appStore', id, isSandbox: false, status };
}

function buildProDocument(...transactionIds: string[]): EntitlementDocument {
  const transactions = transactionIds.map((id) => buildTransaction(id, 'valid'));
  return { pro: true, source: 'store', verifiedAt: 1000, transactions };
}

function buildVerification(...transactions: StoreTransaction[]): Verification {
  return { source: 'restore', verifiedAt: 2000, transactions };
}

it('grants Pro for a first valid transaction', () => {
  const transaction = buildTransaction('1', 'valid');

  expect(applyVerification(undefined, buildVerification(transaction))).toEqual({
    pro: true,
    source: 'restore',
    verifiedAt: 2000,
    transactions: [transaction],
  });
});

it('records nothing for a pending transaction', () => {
  const verification = buildVerification(buildTransaction('1', 'pending'));

  expect(applyVerification(undefined, verification)).toBeNull();
});

it('changes nothing when no store responded', () => {
  expect(applyVerification(buildProDocument('1'), buildVerification())).toBeNull();
});

it('changes only verifiedAt when a recorded transaction is still valid', () => {
  const document = buildProDocument('1');
  const verification = buildVerification(buildTransaction('1', 'valid'));

  expect(applyVerification(document, verification)).toEqual({ ...document, verifiedAt: 2000 });
});

it('revokes Pro when every transaction is revoked', () => {
  const verification = buildVerification(buildTransaction('1', 'revoked'));

  expect(applyVerification(buildProDocument('1'), verification)?.pro).toBe(false);
});

it('keeps Pro when one transaction is revoked and another has no response', () => {
  const verification = buildVerification(buildTransaction('1', 'revoked'));

  expect(applyVerification(buildProDocument('1', '2'), verification)?.pro).toBe(true);
});

it('distinguishes equal transaction ids from different stores', () => {
  const transaction = { ...buildTransaction('1', 'revoked'), store: 'googlePlay' };

  expect(applyVerification(buildProDocument('1'), buildVerification(transaction))?.pro).toBe(true);
});
