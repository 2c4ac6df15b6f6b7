import { xor } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { useScreenBackHandler } from '@/components/layout/use-screen-back-handler';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatLevel } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';
import { formatNumber } from '@/domain/text/format';
import { formatUnitTitle } from '@/domain/unit-path/build-path';

import type { CheckPage, KnownWordsScreenState } from '../hooks/use-known-words-screen';
import { AcceptRemainingBanner } from './accept-remaining-banner';

const MIN_THREE_COLUMN_WIDTH = 360;
/** Larger text would break inside its words in a tile. */
const MAX_TILE_FONT_SCALE = 1.3;
/** The second tap of a double tap would otherwise mark a page that the learner has not seen. */
const SUBMIT_DELAY_MS = 400;

type CheckPageViewProps = { page: CheckPage; onFinish: KnownWordsScreenState['finishPage']; onClose: () => void };

export function CheckPageView({ page, onFinish, onClose }: CheckPageViewProps) {
  const { width, fontScale } = useWindowDimensions();
  const [unknownWordIds, setUnknownWordIds] = useState<string[]>([]);
  const [isSettled, setIsSettled] = useState(false);
  useScreenBackHandler(onClose);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SUBMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <DetailPage
      title={`${formatLevel(page.unit.level)} words`}
      onBack={onClose}
      accessory={
        <Text variant="captionBold" color="textMuted">
          {`${formatNumber(page.remainingWordIds.length)} left`}
        </Text>
      }
    >
      <ProgressBar progress={page.progress} label="Words checked" />
      {page.canAcceptRemaining && (
        <AcceptRemainingBanner
          wordCount={page.remainingWordIds.length - unknownWordIds.length}
          onAccept={() => onFinish(page.remainingWordIds, unknownWordIds)}
        />
      )}
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant="heading" className="shrink">
            {formatUnitTitle(page.unit)}
          </Text>
          <Chip label="Skip" accessibilityLabel="Skip this unit" onPress={() => onFinish([])} />
        </View>
        <Text color="textMuted">
          {`Tap the words that you don't know. ${page.isGapLevel ? 'They join your reviews today.' : 'Your episodes will teach them.'}`}
        </Text>
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {page.words.map((word) => (
          <View key={word.id} className={`p-1 ${width / fontScale < MIN_THREE_COLUMN_WIDTH ? 'w-1/2' : 'w-1/3'}`}>
            <WordTile
              word={word}
              isUnknown={unknownWordIds.includes(word.id)}
              onPress={() => setUnknownWordIds((wordIds) => xor(wordIds, [word.id]))}
            />
          </View>
        ))}
      </View>
      {/* Not a fixed footer: the learner must pass every word to reach it. */}
      <Button
        className="mt-auto"
        label={describeSubmission(page.words.length, unknownWordIds.length)}
        isDisabled={!isSettled && unknownWordIds.length === 0}
        onPress={() =>
          onFinish(
            page.words.map((word) => word.id),
            unknownWordIds,
          )
        }
      />
    </DetailPage>
  );
}

function WordTile({ word, isUnknown, onPress }: { word: Word; isUnknown: boolean; onPress: () => void }) {
  return (
    <Pressable
      role="checkbox"
      aria-label={isUnknown ? `${word.hanzi}, ${word.pinyin}, ${word.glosses[0]}` : word.hanzi}
      aria-checked={isUnknown}
      onPress={onPress}
      className={`min-h-[96px] grow items-center justify-center rounded-control border px-1.5 py-1 active:opacity-75 ${isUnknown ? 'border-accent bg-accent-soft' : 'border-border bg-surface'}`}
    >
      <Text
        variant="headword"
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        className="text-center"
        style={{ fontSize: 24, lineHeight: 32 }}
      >
        {word.hanzi}
      </Text>
      {isUnknown ? (
        <>
          <Text
            variant="captionBold"
            color="accent"
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            className="text-center"
          >
            {word.pinyin}
          </Text>
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} className="text-center">
            {word.glosses[0]}
          </Text>
        </>
      ) : (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} className="text-center">
          {word.partsOfSpeech[0]}
        </Text>
      )}
    </Pressable>
  );
}

function describeSubmission(wordCount: number, unknownCount: number): string {
  if (unknownCount === wordCount) {
    return 'Next unit';
  }
  return unknownCount === 0 ? `I know all ${wordCount}` : `I know the other ${wordCount - unknownCount}`;
}
