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

import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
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

function seedDocument(path: string, data: object) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), 'users', ownerUid, path), data),
  );
}

beforeAll(async () => {
  // The SDK logs every refused write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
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
    const operations = Object.entries({
      rewrite: (caller: Caller) => setDoc(getReference(caller, path), data),
      read: (caller: Caller) => getDoc(getReference(caller, path)),
      list: (caller: Caller) => getDocs(getReference(caller, path).parent),
      delete: (caller: Caller) => deleteDoc(getReference(caller, path)),
    });

    it('lets the owner create', async () => {
      await assertSucceeds(setDoc(getReference('the owner', path), data));
    });

    it.each(NON_OWNERS)('refuses a create by %s', async (caller) => {
      await assertFails(setDoc(getReference(caller, path), data));
    });

    describe.each(operations)('a %s', (_, runOperation) => {
      beforeEach(() => seedDocument(path, data));

      it('is allowed for the owner', async () => {
        await assertSucceeds(runOperation('the owner'));
      });

      it.each(NON_OWNERS)('is refused for %s', async (caller) => {
        await assertFails(runOperation(caller));
      });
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
    describe.each(Object.keys(data))('a wrong type in %s', (field) => {
      const malformedData = { ...data, [field]: new Date(0) };

      it('is refused on create', async () => {
        await assertFails(setDoc(getReference('the owner', path), malformedData));
      });

      it('is refused on update', async () => {
        await seedDocument(path, data);

        await assertFails(setDoc(getReference('the owner', path), malformedData));
      });
    });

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

  describe.each(Object.keys(CALLERS))('for %s', (caller: Caller) => {
    it.each([data, { pro: 'yes' }])('refuses to create %j', async (document) => {
      await assertFails(setDoc(getReference(caller, path), document));
    });

    it('refuses an update', async () => {
      await seedDocument(path, { ...data, pro: false });

      await assertFails(setDoc(getReference(caller, path), data));
    });

    it('refuses a delete', async () => {
      await seedDocument(path, data);

      await assertFails(deleteDoc(getReference(caller, path)));
    });
  });
});

describe.each(Object.keys(CALLERS))('other paths, for %s', (caller: Caller) => {
  const paths = ['', 'roles/main', 'progress/q1-001/notes/main'];

  it.each(paths)('refuses a write to users/{uid}/%s', async (path) => {
    await assertFails(setDoc(getReference(caller, path), { admin: true }));
  });

  it.each(paths)('refuses a read of users/{uid}/%s', async (path) => {
    await assertFails(getDoc(getReference(caller, path)));
  });

  it('refuses a list of the users', async () => {
    await assertFails(getDocs(collection(CALLERS[caller](), 'users')));
  });

  it('refuses a query over the reports of all users', async () => {
    await assertFails(getDocs(collectionGroup(CALLERS[caller](), 'reports')));
  });
});
