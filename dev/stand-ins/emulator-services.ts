import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

import { requestChoice } from './choice-prompt';
import {
  createEmulatorClients,
  createEmulatorConfiguration,
  createGoogleIdToken,
  readEmailedLink,
} from './emulator-clients';

export { ChoicePrompt as AccountStandIns } from './choice-prompt';

const GOOGLE_ACCOUNTS = ['mei@gmail.example', 'sam@gmail.example'];

/** The device services pointed at the emulators on `host`, with stand-ins for Google's account picker and an inbox. */
export function createEmulatorServices(host: string): Services {
  const persistence = Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const services = createDeviceServices(createEmulatorConfiguration(host), createEmulatorClients(host, persistence));
  const linkListeners = new Set<(url: string) => void>();

  async function offerEmailedLink(email: string): Promise<void> {
    const link = await readEmailedLink(host, email);
    if (
      await requestChoice({ title: 'Development inbox', message: `To: ${email}`, choices: ['Open the sign-in link'] })
    ) {
      linkListeners.forEach((listener) => listener(link));
    }
  }

  return {
    ...services,
    auth: {
      ...services.auth,
      sendSignInLink: async (email) => {
        await services.auth.sendSignInLink(email);
        void offerEmailedLink(email);
      },
    },
    subscribeToLinks: (listener) => {
      linkListeners.add(listener);
      return () => linkListeners.delete(listener);
    },
    requestGoogleIdToken: async () => {
      const message = 'This stands in for Google’s account picker.';
      const email = await requestChoice({ title: 'Choose a test account', message, choices: GOOGLE_ACCOUNTS });
      return email && createGoogleIdToken(email);
    },
  };
}
