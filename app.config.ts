import type { ExpoConfig } from 'expo/config';

import colors from './constants/colors.json';

const isPreview = process.env.APP_VARIANT === 'preview';
const applicationId = isPreview ? 'app.dengke.preview' : 'app.dengke';

const config: ExpoConfig = {
  name: isPreview ? 'Dengke Preview' : 'Dengke',
  slug: 'dengke',
  version: '1.0.0',
  scheme: isPreview ? 'dengke-preview' : 'dengke',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: applicationId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: colors.light.seal,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 140,
        backgroundColor: colors.light.background,
        dark: { backgroundColor: colors.dark.background },
      },
    ],
  ],
};

export default config;
