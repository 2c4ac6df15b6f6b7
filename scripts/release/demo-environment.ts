/** A production build refuses to start without these. They name no real project. */
export const DEMO_FIREBASE_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-dengke',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'demo-app-id',
};
