import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '../../../config/functionsRegion';
import { createVerifyEntitlement } from '../../../functions/src/createVerifyEntitlement';
import { fakeVerifier, saveRefund } from './fakeVerifier';

initializeApp();

export const verifyEntitlement = createVerifyEntitlement(() => [fakeVerifier]);

/** The fake store's refund endpoint. The request body is a transaction id. */
export const refundFakePurchase = onRequest(
  { region: FUNCTIONS_REGION, cors: true },
  async (request, response) => {
    await saveRefund(request.rawBody.toString());
    response.sendStatus(204);
  },
);
