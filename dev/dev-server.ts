import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Metro's address as this device reaches it. The emulators run on the same host. */
export const DEV_SERVER_URL = new URL(
  Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
);

/** `localhost` may resolve to an IPv6 address, on which the emulators do not listen. */
export const EMULATOR_HOST = DEV_SERVER_URL.hostname === 'localhost' ? '127.0.0.1' : DEV_SERVER_URL.hostname;
