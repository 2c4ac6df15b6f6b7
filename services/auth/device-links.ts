import { addEventListener, getInitialURL } from 'expo-linking';

import type { SubscribeToLinks } from './auth-service';

export const subscribeToDeviceLinks: SubscribeToLinks = (listener) => {
  getInitialURL().then(
    (url) => url && listener(url),
    (error) => console.warn('Reading the launch link failed', error),
  );
  const subscription = addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
};
