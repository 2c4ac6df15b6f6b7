import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useDeferredValue, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import notoSansRegular from '@/assets/fonts/NotoSansSC-Regular.ttf';
import notoSerifSemiBold from '@/assets/fonts/NotoSerifSC-SemiBold.ttf';
import sourceSerifSemiBold from '@/assets/fonts/SourceSerif4-SemiBold.ttf';
import { FONTS } from '@/constants/theme';
import type { Services } from '@/services/services';
import { openStores, trackStores, type Stores } from '@/stores/stores';

const FONT_ASSETS = {
  ...Ionicons.font,
  [FONTS.sans]: interRegular,
  [FONTS.sansBold]: interSemiBold,
  [FONTS.serif]: sourceSerifSemiBold,
  [FONTS.chinese]: notoSansRegular,
  [FONTS.chineseSerif]: notoSerifSemiBold,
};

type Launch =
  { status: 'loading' } | { status: 'failed'; retry: () => void } | { status: 'ready'; stores: StoreApi<Stores> };

/** Loads the fonts and the stored state behind the splash screen, so the first frame has the learner's theme. */
export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });

  useEffect(() => {
    async function load(): Promise<void> {
      try {
        const [stores] = await Promise.all([openStores(services), loadAsync(FONT_ASSETS)]);
        setLaunch({ status: 'ready', stores: trackStores(services, stores) });
      } catch (error) {
        console.error('Launch failed', error);
        setLaunch({ status: 'failed', retry: load });
      }
    }
    void load();
  }, [services]);

  // This value changes in the same deferred render that mounts the body of the first page.
  const isFirstPageRendered = useDeferredValue(launch.status !== 'loading');
  useEffect(() => {
    if (isFirstPageRendered) {
      SplashScreen.hide();
    }
  }, [isFirstPageRendered]);

  return launch;
}
