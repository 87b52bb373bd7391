import { Mutex } from 'es-toolkit/promise/mutex';
import {
  EmailAuthProvider,
  linkWithCredential,
  signInAnonymously,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import type { FirebaseAuth } from '../../application/services/sync';
import { createFirebaseClient } from './firebaseClient';
import { awaitResponse, hasErrorCode } from './request';
import type { FirebaseSdk } from './sdk';

const EMAIL_NAME_LENGTH = 40;

/** Satisfies any password policy that the project may set. */
const PASSWORD_PREFIX = 'Aa1!';

/** With email enumeration protection, an unknown user is reported as an invalid credential. */
const UNKNOWN_USER_CODES = ['auth/user-not-found', 'auth/invalid-credential'];
const INVALID_TOKEN_CODES = ['auth/user-token-expired', 'auth/invalid-user-token'];

type CredentialOptions = Readonly<{
  emailDomain: string;
  /** Resolves to the SHA-256 digest of `text` in hexadecimal. */
  hashText(text: string): Promise<string>;
}>;

/** Changing this derivation disconnects every learner from their synced data. */
async function deriveCredential(
  syncKey: string,
  { emailDomain, hashText }: CredentialOptions,
): Promise<Readonly<{ email: string; password: string }>> {
  const emailName = (await hashText(`email:${syncKey}`)).slice(0, EMAIL_NAME_LENGTH);
  const password = PASSWORD_PREFIX + (await hashText(`password:${syncKey}`));
  return { email: `${emailName}@${emailDomain}`.toLowerCase(), password };
}

export function createFirebaseAuth(sdk: FirebaseSdk, options: CredentialOptions): FirebaseAuth {
  const { auth } = sdk;
  const mutex = new Mutex();

  /** Resolves to the persisted user, after the server has confirmed that it still exists. */
  async function loadCurrentUser(): Promise<User | null> {
    await awaitResponse(auth.authStateReady());
    try {
      if (auth.currentUser) await awaitResponse(auth.currentUser.reload());
    } catch (error) {
      if (!hasErrorCode(error, INVALID_TOKEN_CODES)) throw error;
      await signOut(auth);
    }
    return auth.currentUser;
  }

  async function getOrCreateAnonymousUser(): Promise<User> {
    const user = await loadCurrentUser();
    return user?.isAnonymous ? user : (await awaitResponse(signInAnonymously(auth))).user;
  }

  return {
    async runExclusively(task) {
      await mutex.acquire();
      try {
        return await task();
      } finally {
        mutex.release();
      }
    },

    async findAnonymousClient() {
      const user = await loadCurrentUser();
      return user?.isAnonymous ? createFirebaseClient(sdk, user) : null;
    },

    signInAnonymously: async () => createFirebaseClient(sdk, await getOrCreateAnonymousUser()),

    async signInWithKey(syncKey) {
      const { email, password } = await deriveCredential(syncKey, options);
      const currentUser = await loadCurrentUser();
      if (currentUser?.email === email) return createFirebaseClient(sdk, currentUser);
      try {
        const { user } = await awaitResponse(signInWithEmailAndPassword(auth, email, password));
        return createFirebaseClient(sdk, user);
      } catch (error) {
        if (hasErrorCode(error, UNKNOWN_USER_CODES)) return null;
        throw error;
      }
    },

    async linkKey(syncKey) {
      const { email, password } = await deriveCredential(syncKey, options);
      const user = await getOrCreateAnonymousUser();
      await awaitResponse(linkWithCredential(user, EmailAuthProvider.credential(email, password)));
    },

    signOut: () => signOut(auth),
  };
}
