import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useStores } from '@/stores/stores';

export function SaveErrorBanner() {
  const { learnerStore } = useStores();
  if (!useStore(learnerStore, (state) => state.hasSaveFailed)) {
    return null;
  }
  return (
    <View className="px-5 pb-2">
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message="Your latest changes aren't saved yet. Free up storage on your phone, then retry. Earlier progress is safe."
        action={{ label: 'Retry', onPress: learnerStore.flush }}
      />
    </View>
  );
}
