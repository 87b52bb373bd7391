import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

const SYNC_KEY_BYTE_COUNT = 32;

export function createSyncKey(): string {
  const bytes = getRandomValues(new Uint8Array(SYNC_KEY_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function hashText(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
