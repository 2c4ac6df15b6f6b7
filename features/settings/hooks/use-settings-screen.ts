import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Level } from '@/domain/content/level';
import { useServices } from '@/services/services';
import { useSettings } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

export type SettingsScreenState = ReturnType<typeof useSettingsScreen>;

export function useSettingsScreen() {
  const navigation = useNavigation();
  const { learnerStore, modalStore } = useStores();
  const [isLevelSheetOpen, setIsLevelSheetOpen] = useState(false);
  return {
    settings: useSettings(),
    now: useNow(),
    communityUrl: useServices().communityUrl,
    isLevelSheetOpen,
    setIsLevelSheetOpen,
    changeSettings: learnerStore.changeSettings,
    selectLevel: (currentLevel: Level) => {
      learnerStore.changeSettings({ currentLevel });
      setIsLevelSheetOpen(false);
    },
    openPlacement: () => modalStore.open({ name: 'placement' }),
    openStudyPlan: () => navigation.navigate('StudyPlan'),
    openReminder: () => navigation.navigate('Reminder'),
    openAbout: () => navigation.navigate('About'),
  };
}
