import { View } from 'react-native';

import { ListeningCard } from '@/components/audio/listening-card';
import { Passage } from '@/components/exercise/passage';
import { useIsShortWindow } from '@/components/layout/use-is-short-window';
import { Card } from '@/components/ui/card';
import { PracticeGrid } from '@/components/ui/practice-grid';
import { Text } from '@/components/ui/text';
import { createWordClip } from '@/domain/audio/audio-clip';
import { formatMainGlosses } from '@/domain/content/main-glosses';
import type { Word } from '@/domain/content/word';
import { findCloze, type QuestionForm } from '@/domain/review/word-question';

type WordPromptProps = {
  word: Word;
  form: QuestionForm;
  showsPinyin: boolean;
  isRevealed: boolean;
  onSkip: () => void;
  onAudioFailedChange: (isFailed: boolean) => void;
};

export function WordPrompt({ word, form, showsPinyin, isRevealed, onSkip, onAudioFailedChange }: WordPromptProps) {
  // In a short window, a full-size word would push the last option out of view.
  const maxCellSize = useIsShortWindow() ? 60 : 104;
  if (form === 'audio-to-word') {
    return (
      <ListeningCard
        clip={createWordClip(word)}
        title="Listen, then choose"
        isRevealed={isRevealed}
        shouldAutoPlay
        onSkip={onSkip}
        onFailedChange={onAudioFailedChange}
      />
    );
  }
  if (form === 'hanzi-to-meaning') {
    return (
      <Card className="items-center pb-2 pt-6">
        <PracticeGrid text={word.hanzi} maxCellSize={maxCellSize} />
        <Text variant="large" color="textMuted">
          {showsPinyin || isRevealed ? word.pinyin : '\u00a0'}
        </Text>
      </Card>
    );
  }
  const cloze = form === 'word-in-sentence' ? findCloze(word) : undefined;
  if (cloze) {
    const blanks = isRevealed ? [{ text: word.hanzi, color: 'success' as const }] : [];
    return (
      <View className="gap-2 pb-2">
        <Passage text={cloze.text} showsPinyin={showsPinyin} isRevealed={isRevealed} blanks={blanks} />
        <Text color="textMuted">{cloze.translation}</Text>
      </View>
    );
  }
  return (
    <Card className="min-h-28 items-center justify-center">
      <Text variant="title" className="text-center">
        {formatMainGlosses(word)}
      </Text>
      <Text variant="caption" color="textMuted">
        {word.partsOfSpeech.join(', ')}
      </Text>
    </Card>
  );
}
