import { HanziWriter, useHanziWriter } from '@jamsch/react-native-hanzi-writer';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ModalFooter } from '@/components/layout/page';
import { usePalette } from '@/components/theme/theme';
import { Button } from '@/components/ui/button';
import { PracticeCell } from '@/components/ui/practice-grid';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { formatCount } from '@/domain/text/format';
import { loadStrokeData } from '@/services/bundled-strokes';

/** The library draws at this size only. */
const CANVAS_SIZE = 300;
const ANIMATION_TIMING = { strokeDuration: 450, delayBetweenStrokes: 200 };
const MISSES_BEFORE_HINT = 2;

type Writer = ReturnType<typeof useHanziWriter>;

/** Animates `character` and lets the learner trace it. `children` are shown above the canvas. */
export function StrokeWriter({ character, children }: { character: string; children: ReactNode }) {
  const palette = usePalette();
  const writer = useHanziWriter({ character, loader: loadStrokeData });
  const [correctedStrokeCount, setCorrectedStrokeCount] = useState<number>();
  const isLoaded = writer.characterClass !== null;

  function playAnimation(): void {
    setCorrectedStrokeCount(undefined);
    writer.quiz.stop();
    writer.animator.animateCharacter(ANIMATION_TIMING);
  }

  function startTracing(): void {
    setCorrectedStrokeCount(undefined);
    writer.quiz.start({
      showHintAfterMisses: MISSES_BEFORE_HINT,
      onComplete: ({ totalMistakes }) => setCorrectedStrokeCount(totalMistakes),
    });
  }

  const autoPlay = useEffectEvent(() => isLoaded && writer.animator.animateCharacter(ANIMATION_TIMING));
  useEffect(() => void autoPlay(), [isLoaded]);

  const inkColors = { color: palette.text, radicalColor: palette.accent };
  return (
    <>
      <View className="grow items-center justify-end gap-3">
        {children}
        <View accessible role="img" aria-label={`Strokes of ${character}`}>
          <PracticeCell size={CANVAS_SIZE}>
            <HanziWriter
              writer={writer}
              loading={<View />}
              error={<Text className="p-6 text-center">{`The strokes of ${character} aren't available.`}</Text>}
              userStrokeProps={{
                stroke: palette.primary,
                strokeWidth: 8,
                strokeLinecap: 'round',
                strokeLinejoin: 'round',
              }}
            >
              <HanziWriter.Svg>
                <HanziWriter.Outline color={palette.strokeOutline} />
                <HanziWriter.Character {...inkColors} />
                <HanziWriter.QuizStrokes {...inkColors} />
                <HanziWriter.QuizMistakeHighlighter color={palette.primary} />
              </HanziWriter.Svg>
            </HanziWriter>
          </PracticeCell>
        </View>
      </View>
      <ScrollView style={{ flex: 1, flexBasis: 64 }}>
        {isLoaded && <StrokeStatus writer={writer} correctedStrokeCount={correctedStrokeCount} />}
      </ScrollView>
      <ModalFooter>
        <View className="flex-row gap-3">
          <Button
            label="Watch"
            icon="play"
            variant="secondary"
            isDisabled={!isLoaded}
            onPress={playAnimation}
            className="flex-1"
          />
          <Button label="Trace" icon="brush" isDisabled={!isLoaded} onPress={startTracing} className="flex-1" />
        </View>
      </ModalFooter>
    </>
  );
}

/** Subscribes on its own, because the library restarts a running animation whenever the canvas renders. */
function StrokeStatus({ writer, correctedStrokeCount }: { writer: Writer; correctedStrokeCount?: number }) {
  const { active, index, mistakes } = writer.quiz.useStore((state) => state);
  const strokes = writer.characterClass?.strokes ?? [];
  let title = formatCount(strokes.length, 'stroke');
  let hint = strokes.some((stroke) => stroke.isInRadical) ? 'The radical is in red.' : 'Watch it, then trace it.';
  if (active) {
    title = `Stroke ${index + 1} of ${strokes.length}`;
    hint = mistakes[index] ? 'Not quite. Check where it starts.' : 'Draw it with your finger.';
  } else if (correctedStrokeCount !== undefined) {
    title = correctedStrokeCount === 0 ? 'Perfect' : 'Finished';
    hint = `${strokes.length - correctedStrokeCount} of ${strokes.length} right on the first try.`;
  }
  useAnnouncement(`${title}. ${hint}`);
  return (
    <View className="items-center px-5 pt-3">
      <Text variant="heading">{title}</Text>
      <Text color="textMuted" className="text-center">
        {hint}
      </Text>
    </View>
  );
}
