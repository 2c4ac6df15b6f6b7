import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Dengke Dev',
  slug: 'dengke-dev',
  scheme: 'dengke-dev',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;
