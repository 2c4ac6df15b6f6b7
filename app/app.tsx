import * as SplashScreen from 'expo-splash-screen';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ColorSchemeContext } from '@/components/theme/theme';
import { PALETTES } from '@/constants/theme';
import { ServicesContext, type Services } from '@/services/services';

import { ActiveLearner } from './active-learner';
import { RecoveryScreen } from './recovery-screen';
import { useLaunch } from './use-launch';

import './global.css';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const launch = useLaunch(services);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES[colorScheme].background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ColorSchemeContext value={colorScheme}>
            {launch.status === 'failed' && <RecoveryScreen onRetry={launch.retry} />}
            {launch.status === 'ready' && <ActiveLearner currentStores={launch.stores} />}
          </ColorSchemeContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
