import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Configuration } from '@/constants/configuration';

import { subscribeToDeviceLinks } from './auth/device-links';
import { createGoogleSignIn } from './auth/google-sign-in';
import { bundledContent } from './bundled-content';
import { createFirebaseServices, type FirebaseClients } from './firebase/firebase-services';
import { createNetworkService } from './network';
import { createDeviceRecordings } from './recordings/device-recordings';
import { deviceReminders } from './reminders/device-reminders';
import type { Services } from './services';
import { deviceShare } from './share/device-share';
import { deviceSpeech } from './speech/device-speech';

/** The real implementation of every service. */
export function createDeviceServices(configuration: Configuration, firebaseClients: FirebaseClients): Services {
  return {
    ...createFirebaseServices(configuration, firebaseClients),
    getNow: () => new Date(),
    createId: randomUUID,
    storage: AsyncStorage,
    bundledContent,
    network: createNetworkService(),
    speech: deviceSpeech,
    recordings: createDeviceRecordings(),
    requestGoogleIdToken: createGoogleSignIn(configuration),
    subscribeToLinks: subscribeToDeviceLinks,
    share: deviceShare,
    reminders: deviceReminders,
    communityUrl: configuration.communityUrl,
  };
}
