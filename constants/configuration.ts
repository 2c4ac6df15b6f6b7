/** What differs between deployments. `.env.example` describes each setting. */
export type Configuration = {
  firebase: { apiKey: string; projectId: string; appId: string; authDomain: string };
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  /** The base address of the HTTP functions. */
  functionsUrl: string;
  googleIosClientId?: string;
  googleWebClientId?: string;
  communityUrl?: string;
};

/** Expo inlines only variables that are spelled out as `process.env.EXPO_PUBLIC_NAME`. */
export function readConfiguration(applicationId: string | undefined): Configuration {
  const projectId = requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID);
  return {
    firebase: {
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
      projectId,
      authDomain: `${projectId}.firebaseapp.com`,
    },
    applicationId: requireSetting('extra.applicationId', applicationId),
    functionsUrl: `https://us-central1-${projectId}.cloudfunctions.net`,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    communityUrl: process.env.EXPO_PUBLIC_COMMUNITY_URL || undefined,
  };
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(`The setting ${name} is missing; see .env.example`);
  }
  return value;
}
