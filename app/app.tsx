import * as SplashScreen from 'expo-splash-screen';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ColorSchemeContext } from '@/components/theme/theme';
import { ServicesContext, type Services } from '@/services/services';

import { ActiveLearner } from './active-learner';
import { RecoveryScreen } from './recovery-screen';
import { useLaunch } from './use-launch';

import './global.css';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const launch = useLaunch(services);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ColorSchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
            {launch.status === 'failed' && <RecoveryScreen onRetry={launch.retry} />}
            {launch.status === 'ready' && <ActiveLearner currentStores={launch.stores} />}
          </ColorSchemeContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
