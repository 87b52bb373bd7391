import { validateEnvironment } from './environment';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'kasane-release',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:1234:web:abcd',
  EXPO_PUBLIC_SYNC_EMAIL_DOMAIN: 'sync.example.com',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
};
const RELEASE_VARIABLES = { ...VARIABLES, EAS_BUILD_PROFILE: 'production' };

describe('outside the release profile', () => {
  it('accepts an empty environment', () => {
    expect(() => validateEnvironment({}, false)).not.toThrow();
  });

  it('treats an empty value as unset', () => {
    expect(() => validateEnvironment({ EXPO_PUBLIC_FIREBASE_APP_ID: '' }, false)).not.toThrow();
  });

  it.each(Object.keys(VARIABLES))('refuses a malformed %s', (name) => {
    expect(() => validateEnvironment({ [name]: 'two words' }, false)).toThrow(name);
  });
});

describe('in the release profile', () => {
  it('accepts a complete configuration', () => {
    expect(() => validateEnvironment(RELEASE_VARIABLES, true)).not.toThrow();
  });

  it.each(Object.keys(VARIABLES))('requires %s', (name) => {
    expect(() => validateEnvironment({ ...RELEASE_VARIABLES, [name]: '' }, true)).toThrow(name);
  });

  it('requires the google-services files', () => {
    expect(() => validateEnvironment(RELEASE_VARIABLES, false)).toThrow('GOOGLE_SERVICES_JSON');
  });
});
