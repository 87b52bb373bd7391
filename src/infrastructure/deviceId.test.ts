import { createHash } from 'node:crypto';

import * as Application from 'expo-application';
import { digestStringAsync } from 'expo-crypto';
import { Platform } from 'react-native';

import { getDeviceId } from './deviceId';

jest.mock('expo-application', () => ({
  getAndroidId: jest.fn(),
  getInstallationTimeAsync: jest.fn(),
  getIosIdForVendorAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: jest.fn(),
  randomUUID: () => 'random-id',
}));
jest.mock('react-native', () => ({ Platform: {} }));

const application = jest.mocked(Application);
const onError = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  application.getInstallationTimeAsync.mockResolvedValue(new Date(1000));
  jest
    .mocked(digestStringAsync)
    .mockImplementation(async (algorithm, text) =>
      createHash(algorithm).update(text).digest('hex'),
    );
});

describe.each([
  ['ios', application.getIosIdForVendorAsync],
  ['android', application.getAndroidId],
])('on %s', (platform, getPlatformId) => {
  let firstId: string;

  beforeEach(async () => {
    Platform.OS = platform;
    getPlatformId.mockReturnValue('device-a');
    firstId = await getDeviceId(onError);
  });

  it('is the same at each launch', async () => {
    expect(await getDeviceId(onError)).toBe(firstId);
  });

  it('differs on another device', async () => {
    getPlatformId.mockReturnValue('device-b');

    expect(await getDeviceId(onError)).not.toBe(firstId);
  });

  it('differs after a reinstall', async () => {
    application.getInstallationTimeAsync.mockResolvedValue(new Date(2000));

    expect(await getDeviceId(onError)).not.toBe(firstId);
  });
});

describe('a platform error', () => {
  const error = new Error('installation time is unavailable');

  beforeEach(() => {
    application.getInstallationTimeAsync.mockRejectedValue(error);
  });

  it('results in a random id', async () => {
    expect(await getDeviceId(onError)).toBe('random-id');
  });

  it('is reported', async () => {
    await getDeviceId(onError);

    expect(onError).toHaveBeenCalledWith(error);
  });
});
