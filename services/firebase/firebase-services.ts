import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable, type Functions } from 'firebase/functions';

import type { Configuration } from '@/constants/configuration';
import { createFirebaseAuth } from '@/services/auth/firebase-auth';
import { createRemoteContent } from '@/services/content/remote-content';
import type { Services } from '@/services/services';

import { createFirestoreDatabase } from './firestore-database';

export type FirebaseClients = { auth: Auth; firestore: Firestore; functions: Functions };

/** `persistence` keeps the sign-in across restarts. Clients with different `appName`s share nothing. */
export function createFirebaseClients(
  configuration: Configuration,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(configuration.firebase, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
}

export function createFirebaseServices(
  { firebase, applicationId, functionsUrl }: Configuration,
  { auth, firestore, functions }: FirebaseClients,
): Pick<Services, 'auth' | 'remoteDatabase' | 'remoteContent' | 'functions' | 'sharePageUrl'> {
  return {
    auth: createFirebaseAuth(auth, {
      url: `https://${firebase.authDomain}`,
      handleCodeInApp: true,
      iOS: { bundleId: applicationId },
      android: { packageName: applicationId },
    }),
    remoteDatabase: createFirestoreDatabase(firestore, auth),
    remoteContent: createRemoteContent(firestore),
    sharePageUrl: `${functionsUrl}/getSharePage`,
    functions: { call: async (name, input) => (await httpsCallable(functions, name)(input)).data },
  };
}
