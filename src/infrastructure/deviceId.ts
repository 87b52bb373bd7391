import { getAndroidId, getInstallationTimeAsync, getIosIdForVendorAsync } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { hashText } from './syncCrypto';

const DEVICE_ID_LENGTH = 16;

/**
 * Hashes the platform's device id, because a backup would copy a stored id to another device. The
 * installation time gives a reinstall, whose totals restart at 0, an id of its own.
 */
async function hashPlatformId(): Promise<string> {
  const platformId = Platform.OS === 'ios' ? await getIosIdForVendorAsync() : getAndroidId();
  // iOS returns null until the first unlock after a restart.
  const source = `${platformId ?? randomUUID()}/${(await getInstallationTimeAsync()).getTime()}`;
  return (await hashText(source)).slice(0, DEVICE_ID_LENGTH);
}

/** Never rejects. Without a platform id, a random id for this launch keeps the totals correct. */
export function getDeviceId(onError: (error: unknown) => void): Promise<string> {
  return hashPlatformId().catch((error: unknown) => {
    onError(error);
    return randomUUID();
  });
}
