import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';

import { APPLICATION_ID, PRO_PRODUCT_ID } from '../../config/storeIdentifiers';
import type { StoreTransaction, StoreVerifier, TransactionStatus } from './storeVerifier';

const STORE = 'appStore';

type AppStoreOptions = Readonly<{
  rootCertificate: Buffer;
  appAppleId: number;
  /** Checks certificate revocation over OCSP, and expiry against the current time. */
  enableOnlineChecks: boolean;
  createApiClient(environment: Environment): AppStoreServerAPIClient;
}>;

function getVerificationStatus(error: unknown): VerificationStatus | null {
  return error instanceof VerificationException ? error.status : null;
}

function isPermanentFailure(error: unknown): boolean {
  const status = getVerificationStatus(error);
  return status !== null && status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
}

function createSignedDataVerifier(
  { rootCertificate, enableOnlineChecks, appAppleId }: AppStoreOptions,
  environment: Environment,
): SignedDataVerifier {
  const roots = [rootCertificate];
  return new SignedDataVerifier(roots, enableOnlineChecks, environment, APPLICATION_ID, appAppleId);
}

export function createAppStoreVerifier(options: AppStoreOptions): StoreVerifier {
  const productionVerifier = createSignedDataVerifier(options, Environment.PRODUCTION);
  const sandboxVerifier = createSignedDataVerifier(options, Environment.SANDBOX);

  /**
   * App Review and TestFlight buy in Sandbox. The environment is never read from `jws`, because
   * the library skips the signature check in the Xcode and LocalTesting environments.
   */
  async function verifySignature(jws: string): Promise<JWSTransactionDecodedPayload> {
    try {
      return await productionVerifier.verifyAndDecodeTransaction(jws);
    } catch (error) {
      if (getVerificationStatus(error) !== VerificationStatus.INVALID_ENVIRONMENT) throw error;
      return sandboxVerifier.verifyAndDecodeTransaction(jws);
    }
  }

  async function fetchStatus({
    id,
    isSandbox,
  }: Omit<StoreTransaction, 'status'>): Promise<TransactionStatus> {
    const client = options.createApiClient(
      isSandbox ? Environment.SANDBOX : Environment.PRODUCTION,
    );
    const { signedTransactionInfo } = await client.getTransactionInfo(id);
    if (!signedTransactionInfo) {
      throw new Error(`signedTransactionInfo is missing for transaction ${id}`);
    }
    const { revocationDate } = await verifySignature(signedTransactionInfo);
    return revocationDate === undefined ? 'valid' : 'revoked';
  }

  async function verifyReceipt(token: string): Promise<StoreTransaction | null> {
    const payload = await verifySignature(token).catch((error: unknown) => {
      if (isPermanentFailure(error)) return null;
      throw error;
    });
    if (!payload?.transactionId || payload.productId !== PRO_PRODUCT_ID) return null;

    const isSandbox = payload.environment === Environment.SANDBOX;
    const transaction = { store: STORE, id: payload.transactionId, isSandbox };
    // A receipt signed before a refund still verifies, so only the API gives the status.
    return { ...transaction, status: await fetchStatus(transaction) };
  }

  return { store: STORE, verifyReceipt, fetchStatus };
}
