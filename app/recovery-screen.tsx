import { View } from 'react-native';

import { ThemeRoot } from '@/components/theme/theme';
import { EmptyState } from '@/components/ui/empty-state';

export function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <ThemeRoot>
      <View className="flex-1 bg-background px-5">
        <EmptyState
          character="哎"
          title="Something went wrong"
          message="Your progress is saved on this phone. Try again, and restart Dengke if this keeps happening."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </View>
    </ThemeRoot>
  );
}
