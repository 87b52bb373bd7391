import {
  AppStoreServerAPIClient,
  VerificationException,
  type Environment,
} from '@apple/app-store-server-library';
import { verify } from 'jsonwebtoken';

import { APPLICATION_ID, PRO_PRODUCT_ID } from '../../config/storeIdentifiers';
import { createAppleSigner, generateKeyPair } from '../../tests/support/appleSigner';
import { startStoreServer, type StoreServer } from '../../tests/support/storeServer';
import { createAppStoreVerifier } from './appStoreVerifier';

const PAYLOAD = {
  transactionId: '2001',
  bundleId: APPLICATION_ID,
  productId: PRO_PRODUCT_ID,
  environment: 'Production',
  signedDate: Date.UTC(2027, 0, 1),
};
const REFUNDED_PAYLOAD = { ...PAYLOAD, revocationDate: Date.UTC(2027, 0, 2) };
const TRANSACTION = { store: 'appStore', id: '2001', isSandbox: false, status: 'valid' } as const;
const PRODUCTION_PATH = '/Production/inApps/v1/transactions/2001';
const SANDBOX_PATH = '/Sandbox/inApps/v1/transactions/2001';

const { rootCertificate, signPayload } = createAppleSigner();
const untrustedSigner = createAppleSigner();
const apiKey = generateKeyPair();
let server: StoreServer;

/** Creates Apple's client with its requests sent to `server`, under `/<environment>`. */
function createApiClient(environment: Environment): AppStoreServerAPIClient {
  return Object.assign(
    new AppStoreServerAPIClient(apiKey.privateKey, 'key', 'issuer', APPLICATION_ID, environment),
    {
      makeFetchRequest: (
        path: string,
        _query: URLSearchParams,
        method: string,
        body: string | undefined,
        headers: HeadersInit,
      ) => fetch(`${server.origin}/${environment}${path}`, { method, body, headers }),
    },
  );
}

const verifier = createAppStoreVerifier({
  rootCertificate,
  appAppleId: 1234,
  enableOnlineChecks: false,
  createApiClient,
});

beforeEach(async () => {
  server = await startStoreServer();
  server.setResponse(PRODUCTION_PATH, 200, { signedTransactionInfo: signPayload(PAYLOAD) });
});

afterEach(() => server.stop());

describe('verifyReceipt', () => {
  it('accepts a production receipt', async () => {
    expect(await verifier.verifyReceipt(signPayload(PAYLOAD))).toEqual(TRANSACTION);
  });

  it('checks a sandbox receipt with the sandbox API', async () => {
    const receipt = signPayload({ ...PAYLOAD, environment: 'Sandbox' });
    server.setResponse(PRODUCTION_PATH, 401);
    server.setResponse(SANDBOX_PATH, 200, { signedTransactionInfo: receipt });

    expect(await verifier.verifyReceipt(receipt)).toEqual({ ...TRANSACTION, isSandbox: true });
  });

  it('signs the API request with the API key', async () => {
    await verifier.verifyReceipt(signPayload(PAYLOAD));

    const bearerToken = server.authorizationHeaders[0].replace('Bearer ', '');
    expect(verify(bearerToken, apiKey.publicKey)).toMatchObject({ bid: APPLICATION_ID });
  });

  it('refuses a chain with another root', async () => {
    expect(await verifier.verifyReceipt(untrustedSigner.signPayload(PAYLOAD))).toBeNull();
  });

  it('refuses a signature that belongs to another payload', async () => {
    const [header, payload] = signPayload(PAYLOAD).split('.');
    const [, , signature] = signPayload({ ...PAYLOAD, transactionId: '2002' }).split('.');

    expect(await verifier.verifyReceipt(`${header}.${payload}.${signature}`)).toBeNull();
  });

  it.each([
    { productId: 'other.product' },
    { bundleId: 'other.app' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
  ])('refuses a receipt with %j', async (fields) => {
    expect(await verifier.verifyReceipt(signPayload({ ...PAYLOAD, ...fields }))).toBeNull();
  });

  it('refuses a token that is not a JWS', async () => {
    expect(await verifier.verifyReceipt('plain text')).toBeNull();
  });

  it('reports a receipt signed before its refund as revoked', async () => {
    const signedTransactionInfo = signPayload(REFUNDED_PAYLOAD);
    server.setResponse(PRODUCTION_PATH, 200, { signedTransactionInfo });

    expect(await verifier.verifyReceipt(signPayload(PAYLOAD))).toMatchObject({ status: 'revoked' });
  });

  it('rejects when the store is unreachable', async () => {
    server.dropConnections();

    await expect(verifier.verifyReceipt(signPayload(PAYLOAD))).rejects.toThrow('fetch failed');
  });
});

describe('fetchStatus', () => {
  it('reports a refund', async () => {
    const signedTransactionInfo = signPayload(REFUNDED_PAYLOAD);
    server.setResponse(PRODUCTION_PATH, 200, { signedTransactionInfo });

    expect(await verifier.fetchStatus(TRANSACTION)).toBe('revoked');
  });

  it('rejects a response signed under another root', async () => {
    const signedTransactionInfo = untrustedSigner.signPayload(REFUNDED_PAYLOAD);
    server.setResponse(PRODUCTION_PATH, 200, { signedTransactionInfo });

    await expect(verifier.fetchStatus(TRANSACTION)).rejects.toThrow(VerificationException);
  });

  it.each([401, 404, 500])('rejects on HTTP status %i', async (httpStatusCode) => {
    server.setResponse(PRODUCTION_PATH, httpStatusCode);

    await expect(verifier.fetchStatus(TRANSACTION)).rejects.toMatchObject({ httpStatusCode });
  });
});
