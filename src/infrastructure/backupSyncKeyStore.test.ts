import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { copyStorage } from '../../tests/support/storage';
import { createBackupSyncKeyStore } from './backupSyncKeyStore';

it('has an account with no keys on a new installation', async () => {
  expect(await createBackupSyncKeyStore(createMemoryStore()).listKeys()).toEqual([]);
});

it('lists a published key on a device that is restored from a backup', async () => {
  const storage = createMemoryStore();

  await createBackupSyncKeyStore(storage).publishKey('key-a');

  expect(await createBackupSyncKeyStore(copyStorage(storage)).listKeys()).toEqual(['key-a']);
});

it('removes only the given key', async () => {
  const keyStore = createBackupSyncKeyStore(createMemoryStore());
  await keyStore.publishKey('key-a');
  await keyStore.publishKey('key-b');

  await keyStore.removeKey('key-a');

  expect(await keyStore.listKeys()).toEqual(['key-b']);
});
