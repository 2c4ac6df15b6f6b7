import { StatusBar } from 'expo-status-bar';
import { use } from 'react';

import { LookupProvider } from '@/components/lookup/lookup-provider';
import { ColorSchemeContext, ThemeRoot } from '@/components/theme/theme';
import { useMockResume } from '@/features/mock-exam/hooks/use-mock-resume';
import { OnboardingScreen } from '@/features/onboarding/screens/onboarding-screen';
import { useReminderSchedule } from '@/features/reminder/hooks/use-reminder-schedule';
import { useNativeTheme } from '@/features/settings/hooks/use-native-theme';
import { useShareTimeZone } from '@/features/sharing/hooks/use-share-time-zone';
import { useGradingQueue } from '@/features/writing/hooks/use-grading-queue';
import { useContentPreload } from '@/stores/hooks/use-content-preload';
import { useContentUpdates } from '@/stores/hooks/use-content-updates';
import { useLearner } from '@/stores/hooks/use-learner';

import { ModalHost } from './modal-host';
import { TabNavigator } from './tab-navigator';

/** The app of one loaded learner, in their theme. */
export function LearnerApp() {
  const theme = useLearner((learner) => learner.settings.theme);
  const isOnboarded = useLearner((learner) => learner.settings.isOnboarded);
  useContentPreload();
  useContentUpdates();
  useGradingQueue();
  useReminderSchedule();
  useMockResume();
  useNativeTheme();
  useShareTimeZone();
  const systemColorScheme = use(ColorSchemeContext);
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeRoot>
        <LookupProvider>{isOnboarded ? <TabNavigator /> : <OnboardingScreen />}</LookupProvider>
        <ModalHost />
      </ThemeRoot>
    </ColorSchemeContext>
  );
}
