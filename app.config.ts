import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import colors from './constants/colors.json';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
];

const isPreview = process.env.APP_VARIANT === 'preview';
const applicationId = isPreview ? 'app.dengke.preview' : 'app.dengke';
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
/** Email sign-in links and Google's Android redirect return to the app through this domain. */
const linkDomains = projectId ? [`${projectId}.firebaseapp.com`] : [];

const missingSettings = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
if (missingSettings.length > 0 && (process.env.NODE_ENV === 'production' || process.env.EAS_BUILD)) {
  throw new Error(`A production build needs ${missingSettings.join(', ')}; see .env.example`);
}

const config: ExpoConfig = {
  name: isPreview ? 'Dengke Preview' : 'Dengke',
  slug: 'dengke',
  version: '1.0.0',
  // Google's iOS redirect uses the bundle identifier as its scheme.
  scheme: [isPreview ? 'dengke-preview' : 'dengke', applicationId],
  extra: { applicationId },
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: linkDomains.map((domain) => `applinks:${domain}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    // A restored backup would give two phones one `replicaId`, and each would overwrite the other's XP.
    allowBackup: false,
    intentFilters: linkDomains.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/__/auth/links', '/oauthredirect'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: colors.light.seal,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: colors.light.seal }],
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

/** Android limits AsyncStorage to 6 MB by default, which a year of offline study can exceed. */
const withStorageSize: ConfigPlugin<number> = (baseConfig, sizeMb) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...gradleConfig, modResults: [...otherItems, { type: 'property', key, value: String(sizeMb) }] };
  });

export default withStorageSize(config, 100);
