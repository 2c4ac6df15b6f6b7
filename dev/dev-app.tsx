import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/app';
import type { Services } from '@/services/services';

import { BrowserAudioOutput } from './stand-ins/browser-audio-output';
import { AccountStandIns } from './stand-ins/emulator-services';
import { useDevSettings } from './tools/dev-settings';
import { DevTools } from './tools/dev-tools';

export function DevApp({ services }: { services: Services }) {
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  const isBrowser = Platform.OS === 'web';
  // Screenshots and the browser test show the app as it ships.
  const isAutomated = isBrowser && navigator.webdriver;

  useEffect(() => {
    void Promise.resolve(useDevSettings.persist.rehydrate()).then(() => setAreSettingsLoaded(true));
  }, []);

  return (
    areSettingsLoaded && (
      <>
        {isBrowser && <BrowserAudioOutput />}
        <App services={services} />
        <AccountStandIns />
        {!isAutomated && <DevTools services={services} />}
      </>
    )
  );
}
