import { View } from 'react-native';

import { Button } from './button';
import { PracticeGrid } from './practice-grid';
import { Text } from './text';

type EmptyStateProps = {
  character: string;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** An empty or error state: one character in a practice cell, what happened, and what to do next. */
export function EmptyState({ character, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View aria-hidden className="mb-3">
        <PracticeGrid text={character} maxCellSize={104} />
      </View>
      <Text role="heading" variant="title" className="w-full text-center">
        {title}
      </Text>
      <Text color="textMuted" className="w-full max-w-96 text-center">
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} className="mt-3 px-7" />}
    </View>
  );
}
