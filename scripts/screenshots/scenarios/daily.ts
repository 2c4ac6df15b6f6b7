import { content, getWord } from '@/dev/testing/fixtures';
import type { QuestionForm } from '@/domain/review/word-question';
import type { SessionItem, SessionMode } from '@/domain/session/session';
import { press } from '@/scripts/browser/browser';

import { createSessionSeed, seedExperiencedLearner, seedNewLearner, type Scenario } from '../scenario';

const OPTION_WORD_IDS = ['环境', '习惯', '附近', '打算'].map((hanzi) => getWord(hanzi).id);

function createQuestion(form: QuestionForm): SessionItem {
  return { kind: 'word-question', wordId: getWord('习惯').id, form, optionWordIds: OPTION_WORD_IDS };
}

function createCheckpointScenario(name: string, correctCount: number): Scenario {
  const unitId = content.getUnits(1).find((unit) => unit.isCheckpoint)?.id ?? '';
  const mode: SessionMode = { kind: 'checkpoint', unitId };
  const items = Array.from({ length: 10 }, () => createQuestion('meaning-to-hanzi'));
  return {
    seed: seedNewLearner({}, createSessionSeed(items, mode)),
    async run(page, capture) {
      for (let index = 0; index < items.length; index += 1) {
        await press(page, index < correctCount ? '习惯' : '环境', 'radio');
        await press(page, 'Next');
      }
      await capture(name);
    },
  };
}

export const scenarios: Record<string, Scenario> = {
  onboarding: {
    async run(page, capture) {
      await capture('onboarding');
      await press(page, 'Choose level');
      await capture('level-choice');
      await press(page, 'Start at HSK 1');
      await capture('home-new');
      await press(page, 'Start');
      await capture('new-word');
    },
  },
  grammar: {
    seed: seedNewLearner(
      { currentLevel: 3 },
      createSessionSeed([{ kind: 'grammar-introduction', grammarId: content.getGrammar(3)[0]?.id ?? '' }]),
    ),
    run: (_page, capture) => capture('new-grammar'),
  },
  home: { seed: seedExperiencedLearner(), run: (_page, capture) => capture('home') },
  words: {
    seed: seedExperiencedLearner(
      createSessionSeed(
        (['hanzi-to-meaning', 'meaning-to-hanzi', 'word-in-sentence', 'audio-to-word'] as const).map(createQuestion),
        { kind: 'episode' },
      ),
    ),
    async run(page, capture) {
      await capture('word-meaning');
      await press(page, getWord('习惯').glosses[0] ?? '', 'radio');
      await capture('word-correct');
      await press(page, 'Next');
      await capture('word-hanzi');
      await press(page, '习惯', 'radio');
      await press(page, 'Next');
      await press(page, '环境', 'radio');
      await capture('word-wrong');
      await page.getByText('附近', { exact: true }).last().click();
      await capture('lookup');
      await press(page, 'Close');
      await press(page, 'Next');
      await capture('word-audio');
      await press(page, '习惯', 'radio');
      await press(page, 'Next');
      await capture('summary');
      await press(page, 'Done');
      await capture('home-after-episode');
    },
  },
  'checkpoint-passed': createCheckpointScenario('checkpoint-passed', 9),
  'checkpoint-failed': createCheckpointScenario('checkpoint-failed', 7),
};
