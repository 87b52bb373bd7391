import { initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createFirebaseAuth } from '../../src/infrastructure/firebase/firebaseAuth';
import { createMmkvPersistence } from '../../src/infrastructure/firebase/mmkvPersistence';
import { initializeSdk } from '../../src/infrastructure/firebase/sdk';
import { hashText } from '../../src/infrastructure/syncCrypto';
import { EMULATOR_HOST } from '../emulatorHost';
import { createEmulatorAccounts } from './emulatorAccounts';
import { connectEmulators, EMULATOR_APP_OPTIONS, EMULATOR_EMAIL_DOMAIN } from './emulators';

// The SDK's browser build has no React Native persistence.
const persistence = Platform.OS === 'web' ? browserLocalPersistence : createMmkvPersistence();
const sdk = initializeSdk(initializeApp(EMULATOR_APP_OPTIONS), persistence);
connectEmulators(sdk, EMULATOR_HOST);

export const firebaseAuth = createFirebaseAuth(sdk, {
  emailDomain: EMULATOR_EMAIL_DOMAIN,
  hashText,
});
export const getAccountKeyStore = createEmulatorAccounts(EMULATOR_HOST);
