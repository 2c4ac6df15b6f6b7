import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeRoot } from '@/components/theme/theme';
import { EmptyState } from '@/components/ui/empty-state';

export function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const insets = useSafeAreaInsets();
  return (
    <ThemeRoot>
      <View className="flex-1 bg-background px-5" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState
            character="哎"
            title="Something went wrong"
            message="Your progress is saved on this phone. Try again, and restart Dengke if this keeps happening."
            action={{ label: 'Try again', onPress: onRetry }}
          />
        </ScrollView>
      </View>
    </ThemeRoot>
  );
}
