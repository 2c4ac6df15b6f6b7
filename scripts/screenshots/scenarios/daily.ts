import { range, takeWhile } from 'es-toolkit';
import type { Page } from 'playwright-core';

import { content, createStat, getWord } from '@/dev/testing/fixtures';
import { listExercises } from '@/dev/testing/result-fixtures';
import type { Edits } from '@/domain/learner/learner';
import { createKnownCard } from '@/domain/review/schedule-review';
import type { QuestionForm } from '@/domain/review/word-question';
import type { SessionItem } from '@/domain/session/session';
import { createExerciseItem } from '@/domain/session/session-items';
import { CHECKPOINT_ITEM_COUNT } from '@/domain/unit-path/checkpoint';
import { press } from '@/scripts/browser/browser';

import { createSessionSeed, SCREENSHOT_TIME, seedExperiencedLearner, seedNewLearner, type Scenario } from '../scenario';

const OPTION_WORD_IDS = ['环境', '习惯', '附近', '打算'].map((hanzi) => getWord(hanzi).id);

function createQuestion(form: QuestionForm): SessionItem {
  return { kind: 'word-question', wordId: getWord('习惯').id, form, optionWordIds: OPTION_WORD_IDS };
}

async function answerCheckpoint(page: Page, correctCount: number): Promise<void> {
  for (let index = 0; index < CHECKPOINT_ITEM_COUNT; index += 1) {
    await press(page, index < correctCount ? '习惯' : '环境', 'radio');
    await press(page, 'Next');
  }
}

function createHomeScenario(name: string, seed: Edits): Scenario {
  return { seed, run: (_page, capture) => capture(name) };
}

const LEVEL_1_UNITS = content.getUnits(1);
const CHECKPOINT_SEED = seedNewLearner(
  {},
  createSessionSeed(Array(CHECKPOINT_ITEM_COUNT).fill(createQuestion('meaning-to-hanzi')), {
    kind: 'checkpoint',
    unitId: LEVEL_1_UNITS.find((unit) => unit.isCheckpoint)?.id ?? '',
  }),
);
const FIRST_GROUP_CARDS = takeWhile(LEVEL_1_UNITS, (unit) => !unit.isCheckpoint)
  .flatMap((unit) => unit.wordIds)
  .map((id) => createKnownCard(id, SCREENSHOT_TIME));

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
  home: createHomeScenario('home', seedExperiencedLearner()),
  'primer-started': createHomeScenario(
    'home-primer-started',
    seedNewLearner({}, { unitProgress: [{ id: 'primer-tones', status: 'done', bestScore: 0, sittingCount: 0 }] }),
  ),
  'streak-ended': createHomeScenario(
    'home-streak-ended',
    seedNewLearner(
      { currentLevel: 2 },
      { dailyStats: ['11', '12', '13', '14'].map((day) => createStat(`2027-01-${day}`, { xp: 80 })) },
    ),
  ),
  'grammar-outstanding': createHomeScenario(
    'home-grammar-outstanding',
    seedNewLearner({}, { cards: FIRST_GROUP_CARDS }),
  ),
  'level-complete': createHomeScenario(
    'home-level-complete',
    seedNewLearner(
      {},
      {
        dailyStats: [createStat('2027-01-16', { xp: 120, episodeCount: 1 })],
        unitProgress: LEVEL_1_UNITS.map(({ id }) => ({ id, status: 'done', bestScore: 90, sittingCount: 1 })),
      },
    ),
  ),
  'half-done': {
    seed: seedExperiencedLearner(
      seedNewLearner({
        currentLevel: 3,
        studyPlan: { examDate: '2027-04-10', level: 3, acceptedOn: '2027-01-16', remainingWordCount: 370 },
      }),
    ),
    async run(page, capture) {
      await press(page, 'Start');
      await page.getByRole('radio').first().click();
      await press(page, 'Close');
      await capture('home-half-done');
    },
  },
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
  'many-glosses': {
    seed: seedNewLearner({}, createSessionSeed([{ kind: 'word-introduction', wordId: getWord('下').id }])),
    async run(page, capture) {
      await capture('new-word-many-glosses');
      await page.getByText('下', { exact: true }).last().click();
      await capture('lookup-many-glosses');
    },
  },
  'exit-milestone': {
    seed: seedNewLearner(
      {},
      {
        ...createSessionSeed([createQuestion('meaning-to-hanzi')]),
        dailyStats: range(10, 17).map((day) => createStat(`2027-01-${day}`, { xp: 20 })),
      },
    ),
    async run(page, capture) {
      await press(page, '习惯', 'radio');
      await press(page, 'Close');
      await capture('exit-milestone');
    },
  },
  ungraded: {
    seed: seedNewLearner(
      { currentLevel: 3 },
      createSessionSeed([createExerciseItem(listExercises(3, 'W2')[0]?.id ?? '')]),
    ),
    async run(page, capture) {
      await page.getByLabel('Your answer').fill('我喜欢在公园里跑步。');
      await press(page, 'Submit');
      await press(page, 'Next');
      await capture('summary-ungraded');
    },
  },
  withdrawn: {
    seed: seedNewLearner({}, createSessionSeed([createExerciseItem('1-removed')])),
    run: (_page, capture) => capture('item-withdrawn'),
  },
  'checkpoint-passed': {
    seed: CHECKPOINT_SEED,
    async run(page, capture) {
      await answerCheckpoint(page, 9);
      await capture('checkpoint-passed');
      await press(page, 'See your path');
      await capture('path-unlocked');
    },
  },
  'checkpoint-failed': {
    seed: CHECKPOINT_SEED,
    async run(page, capture) {
      await press(page, 'Close');
      await capture('checkpoint-exit');
      await press(page, 'Keep going');
      await answerCheckpoint(page, 7);
      await capture('checkpoint-failed');
    },
  },
};
