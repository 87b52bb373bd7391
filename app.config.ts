import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kasane',
  slug: 'kasane',
  scheme: 'kasane',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
