import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInAnonymously, signOut } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { EMULATOR_APP_OPTIONS } from '../../dev/firebase/emulators';
import { createFakeReceipt } from '../../dev/functions/src/fakeReceipt';
import { createRefundRecorder } from '../../dev/functions/src/refundRecorder';
import { emulators } from '../../firebase.dev.json';
import { verifyEntitlement as productionFunction } from '../../functions/src';
import type { VerifyEntitlementResponse } from '../../functions/src/createVerifyEntitlement';
import { createAppleSigner } from '../support/appleSigner';

const EMULATOR_HOST = emulators.functions.host;

// These keep the Admin SDK on the emulator even outside `firebase emulators:exec`.
process.env.GCLOUD_PROJECT = EMULATOR_PROJECT_ID;
process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${emulators.firestore.port}`;
process.env.METADATA_SERVER_DETECTION = 'none';

type Device = {
  app: FirebaseApp;
  uid: string;
  verifyEntitlement(request?: object): Promise<VerifyEntitlementResponse>;
};

const recordRefund = createRefundRecorder(EMULATOR_HOST);

async function createDevice(): Promise<Device> {
  const app = initializeApp(EMULATOR_APP_OPTIONS, randomUUID());
  connectAuthEmulator(getAuth(app), `http://${EMULATOR_HOST}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  const functions = getFunctions(app, 'asia-northeast1');
  connectFunctionsEmulator(functions, EMULATOR_HOST, emulators.functions.port);
  const callable = httpsCallable<object, VerifyEntitlementResponse>(functions, 'verifyEntitlement');
  const { user } = await signInAnonymously(getAuth(app));
  return {
    app,
    uid: user.uid,
    verifyEntitlement: async (request) => (await callable(request)).data,
  };
}

async function createProDevice(receipt = createFakeReceipt()): Promise<Device> {
  const device = await createDevice();
  await device.verifyEntitlement({ receipt, source: 'store' });
  return device;
}

async function loadDocument(uid: string): Promise<Record<string, unknown> | undefined> {
  return (await getFirestore().doc(`users/${uid}/entitlement/main`).get()).data();
}

afterAll(() => Promise.all([...getApps().map(deleteApp), getFirestore().terminate()]));

describe('with the fake verifier', () => {
  it('grants Pro for a purchase', async () => {
    const device = await createDevice();

    expect(await device.verifyEntitlement({ receipt: createFakeReceipt() })).toEqual({
      entitlement: { pro: true, source: 'store', verifiedAt: expect.any(Number) },
      receiptStatus: 'valid',
    });
  });

  it('records the transaction in the entitlement document', async () => {
    const receipt = createFakeReceipt();

    const { uid } = await createProDevice(receipt);

    expect(await loadDocument(uid)).toMatchObject({
      pro: true,
      transactions: [{ store: 'fakeStore', id: receipt.transactionId, status: 'valid' }],
    });
  });

  it('restores Pro on a second device with another uid', async () => {
    const receipt = createFakeReceipt();
    await createProDevice(receipt);
    const secondDevice = await createDevice();

    const { entitlement } = await secondDevice.verifyEntitlement({ receipt, source: 'restore' });

    expect(entitlement).toMatchObject({ pro: true, source: 'restore' });
  });

  it('returns no entitlement to a learner who never bought', async () => {
    const device = await createDevice();

    expect(await device.verifyEntitlement()).toEqual({
      entitlement: null,
      receiptStatus: 'absent',
    });
  });

  it.each([
    ['absent', undefined],
    ['invalid', { store: 'fakeStore', token: 'corrupt' }],
  ])('keeps Pro when the receipt is %s', async (receiptStatus, receipt) => {
    const device = await createProDevice();

    const response = await device.verifyEntitlement({ receipt });

    expect(response).toMatchObject({ entitlement: { pro: true }, receiptStatus });
  });

  it('revokes Pro after a refund, with no receipt sent', async () => {
    const receipt = createFakeReceipt();
    const device = await createProDevice(receipt);

    await recordRefund(receipt);

    expect(await device.verifyEntitlement()).toMatchObject({ entitlement: { pro: false } });
  });

  it('does not restore a refunded purchase', async () => {
    const receipt = createFakeReceipt();
    await recordRefund(receipt);
    const device = await createDevice();

    const response = await device.verifyEntitlement({ receipt, source: 'restore' });

    expect(response).toMatchObject({ entitlement: { pro: false }, receiptStatus: 'revoked' });
  });

  it('grants Pro for a new purchase after a refund', async () => {
    const refundedReceipt = createFakeReceipt();
    const device = await createProDevice(refundedReceipt);
    await recordRefund(refundedReceipt);

    const response = await device.verifyEntitlement({ receipt: createFakeReceipt() });

    expect(response.entitlement?.pro).toBe(true);
  });

  it('records both of two concurrent purchases', async () => {
    const device = await createDevice();

    await Promise.all([
      device.verifyEntitlement({ receipt: createFakeReceipt() }),
      device.verifyEntitlement({ receipt: createFakeReceipt() }),
    ]);

    expect((await loadDocument(device.uid))?.transactions).toHaveLength(2);
  });

  it('refuses a receipt without a token', async () => {
    const device = await createDevice();

    const response = device.verifyEntitlement({ receipt: { store: 'fakeStore' } });

    await expect(response).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });

  it('refuses a signed-out caller', async () => {
    const device = await createDevice();
    await signOut(getAuth(device.app));

    const response = device.verifyEntitlement({ receipt: createFakeReceipt() });

    await expect(response).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});

describe('with the production verifiers', () => {
  beforeAll(() => {
    process.env.APP_STORE_APP_ID = '1234';
    process.env.APP_STORE_ROOT_CERTIFICATE = createAppleSigner().rootCertificate.toString('base64');
  });

  it.each(['fakeStore', 'appStore'])("refuses the fake store's token as %s", async (store) => {
    const data = { receipt: { ...createFakeReceipt(), store } };
    const request = { data, auth: { uid: randomUUID() } } as CallableRequest;

    const response = await productionFunction.run(request);

    expect(response).toEqual({ entitlement: null, receiptStatus: 'invalid' });
  });

  it('refuses a signed-out caller', async () => {
    const request = { data: { receipt: createFakeReceipt() } } as CallableRequest;

    await expect(productionFunction.run(request)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
