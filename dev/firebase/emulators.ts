import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { emulators } from '../../firebase.dev.json';
import type { FirebaseSdk } from '../../src/infrastructure/firebase/sdk';
import { EMULATOR_PROJECT_ID } from '../emulatorProject';

export const EMULATOR_APP_OPTIONS = { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' };
export const EMULATOR_EMAIL_DOMAIN = 'sync.kasane.invalid';

export function connectEmulators({ auth, firestore, functions }: FirebaseSdk, host: string): void {
  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(functions, host, emulators.functions.port);
}
