import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_APP_OPTIONS } from '../../dev/firebase/emulators';
import { emulators } from '../../firebase.dev.json';

const { projectId } = EMULATOR_APP_OPTIONS;

// These keep the Admin SDK on the emulator even outside `firebase emulators:exec`.
process.env.FIRESTORE_EMULATOR_HOST = `${emulators.firestore.host}:${emulators.firestore.port}`;
process.env.METADATA_SERVER_DETECTION = 'none';

/** The emulator's database, without the rules. */
export const serverFirestore = getFirestore(initializeApp({ projectId }, 'emulatorServer'));

export async function listServerDocuments(uid: string, collection: string) {
  const { docs } = await serverFirestore.collection(`users/${uid}/${collection}`).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Writes `fields` as another device would, but without the rules. `path` is relative to the user. */
export async function updateServerDocument(uid: string, path: string, fields: object) {
  await serverFirestore
    .doc(`users/${uid}/${path}`)
    .update({ ...fields, syncedAt: FieldValue.serverTimestamp() });
}

async function callAuthEmulator(method: string, path: string, body: object) {
  const response = await fetch(`http://${emulators.auth.host}:${emulators.auth.port}/${path}`, {
    method,
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}`);
  return response.json();
}

export async function hasServerUser(uid: string) {
  const path = `identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts:lookup`;
  const { users = [] } = await callAuthEmulator('POST', path, { localId: [uid] });
  return users.length > 0;
}

/** Production has this on by default. It changes the error code for an unknown user. */
export async function enableEmailEnumerationProtection() {
  await callAuthEmulator('PATCH', `emulator/v1/projects/${projectId}/config`, {
    emailPrivacyConfig: { enableImprovedEmailPrivacy: true },
  });
}
