import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const DEVICE_ID_LENGTH = 16;

/** Hashes the platform's device id. A stored id would be copied to a device restored from a backup. */
export async function getDeviceId(): Promise<string> {
  const platformId = Platform.OS === 'ios' ? await getIosIdForVendorAsync() : getAndroidId();
  // iOS returns null until the first unlock after a restart. A one-off id keeps the totals correct.
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, platformId ?? randomUUID());
  return digest.slice(0, DEVICE_ID_LENGTH);
}
