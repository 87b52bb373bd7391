import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { initializeApp } from 'firebase-admin/app';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';

import { APPLICATION_ID } from '../../config/storeIdentifiers';
import { createAppStoreVerifier } from './appStoreVerifier';
import { createVerifyEntitlement } from './createVerifyEntitlement';
import { createGooglePlayVerifier } from './googlePlayVerifier';
import type { StoreVerifier } from './storeVerifier';

const appAppleId = defineInt('APP_STORE_APP_ID');
const issuerId = defineString('APP_STORE_ISSUER_ID');
const keyId = defineString('APP_STORE_KEY_ID');
const privateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const rootCertificate = defineString('APP_STORE_ROOT_CERTIFICATE');

function createVerifiers(): StoreVerifier[] {
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });

  return [
    createAppStoreVerifier({
      rootCertificate: Buffer.from(rootCertificate.value(), 'base64'),
      appAppleId: appAppleId.value(),
      enableOnlineChecks: true,
      createApiClient: (environment) =>
        new AppStoreServerAPIClient(
          privateKey.value(),
          keyId.value(),
          issuerId.value(),
          APPLICATION_ID,
          environment,
        ),
    }),
    createGooglePlayVerifier({
      apiOrigin: 'https://androidpublisher.googleapis.com',
      getAccessToken: () => googleAuth.getAccessToken(),
    }),
  ];
}

// Shared between requests, since the verifiers cache OCSP results and the access token.
let verifiers: StoreVerifier[] | undefined;

function getVerifiers(): StoreVerifier[] {
  verifiers ??= createVerifiers();
  return verifiers;
}

initializeApp();

export const verifyEntitlement = createVerifyEntitlement(getVerifiers, [privateKey]);
