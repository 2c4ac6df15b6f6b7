import { useState } from 'react';

import { useStores } from '@/stores/stores';

import { LevelChoiceView } from '../components/level-choice-view';
import { WelcomeView } from '../components/welcome-view';

export function OnboardingScreen() {
  const { learnerStore, modalStore } = useStores();
  const [isChoosingLevel, setIsChoosingLevel] = useState(false);
  if (isChoosingLevel) {
    return (
      <LevelChoiceView
        onBack={() => setIsChoosingLevel(false)}
        onConfirm={(currentLevel) => learnerStore.changeSettings({ currentLevel, isOnboarded: true })}
      />
    );
  }
  return (
    <WelcomeView
      onTakePlacement={() => modalStore.open({ name: 'placement' })}
      onChooseLevel={() => setIsChoosingLevel(true)}
      onSignIn={() => modalStore.open({ name: 'sign-in' })}
    />
  );
}
