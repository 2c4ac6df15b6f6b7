import { Alert, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

type Prompt = { title: string; message: string; choices: string[] };

const promptStore = createStore<{ prompt?: Prompt & { answer: (choice: string | null) => void } }>(() => ({}));

/** Resolves to the choice, or to null when the prompt is closed. A phone uses an alert, which can cover a modal. */
export function requestChoice(prompt: Prompt): Promise<string | null> {
  return new Promise((resolve) => {
    function answer(choice: string | null): void {
      promptStore.setState({ prompt: undefined });
      resolve(choice);
    }
    if (Platform.OS === 'web') {
      promptStore.setState({ prompt: { ...prompt, answer } });
    } else {
      Alert.alert(prompt.title, prompt.message, [
        ...prompt.choices.map((choice) => ({ text: choice, onPress: () => answer(choice) })),
        { text: 'Cancel', style: 'cancel', onPress: () => answer(null) },
      ]);
    }
  });
}

export function ChoicePrompt() {
  const { prompt } = useStore(promptStore);
  if (!prompt) {
    return null;
  }
  return (
    <SafeAreaProvider style={{ position: 'absolute' }}>
      <Sheet title={prompt.title} onClose={() => prompt.answer(null)}>
        <Text color="textMuted">{prompt.message}</Text>
        {prompt.choices.map((choice) => (
          <Button key={choice} label={choice} variant="secondary" onPress={() => prompt.answer(choice)} />
        ))}
      </Sheet>
    </SafeAreaProvider>
  );
}
