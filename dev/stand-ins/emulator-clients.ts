import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { z } from 'zod';

import type { Configuration } from '@/constants/configuration';
import { emulators } from '@/firebase.json';
import { createFirebaseClients, type FirebaseClients } from '@/services/firebase/firebase-services';

const EMULATOR_PROJECT_ID = 'demo-dengke';

const sentEmailsSchema = z.object({ oobCodes: z.array(z.object({ email: z.string(), oobLink: z.string() })) });

export function createEmulatorConfiguration(host: string): Configuration {
  return {
    firebase: { apiKey: 'demo-key', appId: 'demo-app', projectId: EMULATOR_PROJECT_ID, authDomain: 'localhost' },
    applicationId: 'app.dengke.dev',
    functionsUrl: `http://${host}:${emulators.functions.port}/${EMULATOR_PROJECT_ID}/us-central1`,
    communityUrl: 'https://community.example',
  };
}

export function createEmulatorClients(host: string, persistence: Persistence, appName?: string): FirebaseClients {
  const clients = createFirebaseClients(createEmulatorConfiguration(host), persistence, appName);
  connectAuthEmulator(clients.auth, `http://${host}:${emulators.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(clients.functions, host, emulators.functions.port);
  return clients;
}

/** The Auth emulator accepts the claims as JSON in place of a signed token. */
export function createGoogleIdToken(email: string): string {
  return JSON.stringify({ sub: email, email, email_verified: true });
}

/** Returns the link of the latest email that the Auth emulator would have sent to `email`. */
export async function readEmailedLink(host: string, email: string): Promise<string> {
  const response = await fetch(
    `http://${host}:${emulators.auth.port}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = sentEmailsSchema.parse(await response.json());
  const link = oobCodes.filter((code) => code.email === email).at(-1)?.oobLink;
  if (!link) {
    throw new Error(`The Auth emulator has no email for "${email}"`);
  }
  return link;
}
