import { initializeApp } from 'firebase/app';

import type { FirebaseAuth } from '../../application/services/sync';
import { hashText } from '../syncCrypto';
import { createFirebaseAuth } from './firebaseAuth';
import { createMmkvPersistence } from './mmkvPersistence';
import { initializeSdk } from './sdk';

type FirebaseConfig = Readonly<{
  apiKey: string;
  projectId: string;
  appId: string;
  emailDomain: string;
}>;

export function connectFirebase({ emailDomain, ...appOptions }: FirebaseConfig): FirebaseAuth {
  const sdk = initializeSdk(initializeApp(appOptions), createMmkvPersistence());
  return createFirebaseAuth(sdk, { emailDomain, hashText });
}
