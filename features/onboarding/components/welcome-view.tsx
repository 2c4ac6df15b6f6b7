import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ModalFooter } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { Hills } from '@/components/ui/hero-card';
import { Seal } from '@/components/ui/seal';
import { Text } from '@/components/ui/text';
import { useStores } from '@/stores/stores';

type WelcomeViewProps = { onTakePlacement: () => void; onChooseLevel: () => void; onSignIn: () => void };

export function WelcomeView({ onTakePlacement, onChooseLevel, onSignIn }: WelcomeViewProps) {
  const insets = useSafeAreaInsets();
  const { learnerStore, modalStore } = useStores();
  const isGuest = learnerStore.accountId === null;
  const isCovered = useStore(modalStore, (state) => state.route !== null);
  return (
    <View className="flex-1 bg-background">
      {!isCovered && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View className="min-h-48 grow overflow-hidden bg-hero" style={{ paddingTop: insets.top + 24 }}>
          <View className="absolute right-[9%] top-[27%] h-20 w-20 rounded-full bg-reward" />
          <View className="absolute inset-x-0 bottom-0 h-1/2">
            <Hills />
          </View>
          <View className="flex-row items-center gap-3 px-5">
            <Seal character="登" size={44} rotation={0} />
            <Text variant="title" color="onHero">
              Dengke
            </Text>
          </View>
        </View>
        <View className="w-full max-w-content self-center">
          <View className="gap-2 px-5 pb-6 pt-7">
            <Text role="heading" variant="display">
              Be ready for your HSK&nbsp;exam.
            </Text>
            <Text color="textMuted">
              Words, grammar and the HSK 3.0 exam format for levels 1 to 6.{isGuest && ' No account needed to start.'}
            </Text>
          </View>
          <ModalFooter>
            <Button label="Take placement test" onPress={onTakePlacement} />
            <Button label="Choose level" variant="secondary" onPress={onChooseLevel} />
            {isGuest && <Button label="Sign in" variant="plain" onPress={onSignIn} />}
          </ModalFooter>
        </View>
      </ScrollView>
    </View>
  );
}
