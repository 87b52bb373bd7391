import { randomUUID } from 'node:crypto';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';

import { emulators } from '../../firebase.dev.json';
import { DOCUMENT_CASES } from './documentCases';

let environment: RulesTestEnvironment;
let ownerUid: string;

const CALLERS = {
  'the owner': () => environment.authenticatedContext(ownerUid).firestore(),
  'another user': () => environment.authenticatedContext('another-user').firestore(),
  'a signed-out caller': () => environment.unauthenticatedContext().firestore(),
};
type Caller = keyof typeof CALLERS;

const NON_OWNERS = ['another user', 'a signed-out caller'] as const;

function getReference(caller: Caller, path: string) {
  return doc(CALLERS[caller](), 'users', ownerUid, path);
}

function listSiblings(caller: Caller, path: string) {
  return getDocs(getReference(caller, path).parent);
}

function seedDocument(path: string, data: object) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), 'users', ownerUid, path), data),
  );
}

beforeAll(async () => {
  // The SDK logs every refused write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-kasane',
    firestore: emulators.firestore,
  });
});
beforeEach(() => {
  ownerUid = randomUUID();
});
afterAll(() => environment.cleanup());

describe.each(DOCUMENT_CASES)(
  '$path',
  ({ path, data, malformedFields, allowedUpdates, refusedUpdates }) => {
    it('lets the owner create, rewrite, read, list and delete', async () => {
      const reference = getReference('the owner', path);

      await assertSucceeds(setDoc(reference, data));
      await assertSucceeds(setDoc(reference, data));
      await assertSucceeds(getDoc(reference));
      await assertSucceeds(listSiblings('the owner', path));
      await assertSucceeds(deleteDoc(reference));
    });

    it.each(NON_OWNERS)('refuses every operation of %s', async (caller) => {
      const reference = getReference(caller, path);

      await assertFails(setDoc(reference, data));
      await seedDocument(path, data);
      await assertFails(setDoc(reference, data));
      await assertFails(getDoc(reference));
      await assertFails(listSiblings(caller, path));
      await assertFails(deleteDoc(reference));
    });

    it('refuses another document id', async () => {
      await assertFails(setDoc(getReference('the owner', `${path}0`), data));
    });

    it('refuses an unknown field', async () => {
      await assertFails(setDoc(getReference('the owner', path), { ...data, pro: true }));
    });

    it.each(Object.keys(data))('refuses a document without %s', async (field) => {
      await assertFails(setDoc(getReference('the owner', path), omit(data, [field])));
    });

    // No field holds a client-chosen Firestore timestamp.
    it.each(Object.keys(data))(
      'refuses a wrong type in %s, on create and on update',
      async (field) => {
        const reference = getReference('the owner', path);
        const malformedData = { ...data, [field]: new Date(0) };

        await assertFails(setDoc(reference, malformedData));
        await assertSucceeds(setDoc(reference, data));
        await assertFails(setDoc(reference, malformedData));
      },
    );

    it.each(Object.entries(malformedFields))('refuses an out-of-range %s', async (field, value) => {
      await assertFails(setDoc(getReference('the owner', path), { ...data, [field]: value }));
    });

    for (const [storedFields, writtenFields] of allowedUpdates) {
      it(`allows ${JSON.stringify(writtenFields)} over ${JSON.stringify(storedFields)}`, async () => {
        await seedDocument(path, { ...data, ...storedFields });

        await assertSucceeds(
          setDoc(getReference('the owner', path), { ...data, ...writtenFields }),
        );
      });
    }

    for (const [storedFields, writtenFields] of refusedUpdates) {
      it(`refuses ${JSON.stringify(writtenFields)} over ${JSON.stringify(storedFields)}`, async () => {
        await seedDocument(path, { ...data, ...storedFields });

        await assertFails(setDoc(getReference('the owner', path), { ...data, ...writtenFields }));
      });
    }
  },
);

describe('entitlement/main', () => {
  const path = 'entitlement/main';
  const data = { pro: true, source: 'store', verifiedAt: 1, transactions: [] };

  it('lets the owner read', async () => {
    await seedDocument(path, data);

    await assertSucceeds(getDoc(getReference('the owner', path)));
  });

  it.each(NON_OWNERS)('refuses a read by %s', async (caller) => {
    await seedDocument(path, data);

    await assertFails(getDoc(getReference(caller, path)));
  });

  it.each(Object.keys(CALLERS))('refuses every write of %s', async (caller: Caller) => {
    const reference = getReference(caller, path);

    await assertFails(setDoc(reference, data));
    await assertFails(setDoc(reference, { pro: 'yes' }));
    await seedDocument(path, { ...data, pro: false });
    await assertFails(setDoc(reference, data));
    await assertFails(deleteDoc(reference));
  });
});

describe.each(Object.keys(CALLERS))('other paths, for %s', (caller: Caller) => {
  it.each(['', 'roles/main', 'progress/q1-001/notes/main'])(
    'refuses users/{uid}/%s',
    async (path) => {
      await assertFails(setDoc(getReference(caller, path), { admin: true }));
      await assertFails(getDoc(getReference(caller, path)));
    },
  );

  it('refuses a list of the users', async () => {
    await assertFails(getDocs(collection(CALLERS[caller](), 'users')));
  });

  it('refuses a query over the reports of all users', async () => {
    await assertFails(getDocs(collectionGroup(CALLERS[caller](), 'reports')));
  });
});
