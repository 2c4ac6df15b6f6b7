import { fireEvent, render, screen } from '@testing-library/react-native';
import { mean, noop, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';

import { ExerciseView } from '@/components/exercise/exercise-view';
import { content } from '@/dev/testing/fixtures';
import { createTestServices } from '@/dev/testing/test-services';
import { getPlainText } from '@/domain/content/annotated-text';
import type { Exercise, SentenceOrderExercise } from '@/domain/content/exercise';
import { EXAM_LEVELS } from '@/domain/content/level';
import { getBlueprint } from '@/domain/exam/blueprint';
import { EMPTY_RESPONSE, type ItemResponse } from '@/domain/scoring/response';
import { isAcceptedAnswer, scoreExercise } from '@/domain/scoring/score-exercise';
import { ServicesContext, type Services } from '@/services/services';
import { openStores, StoresContext, type Stores } from '@/stores/stores';

// The bank renders millions of elements, so what Jest and React add to each would take most of the run: the preset's
// spies for two native views, and a stack trace.
jest.mock('react-native', () =>
  Object.create(jest.requireActual('react-native'), { Text: { value: 'Text' }, View: { value: 'View' } }),
);
Error.stackTraceLimit = 1;

const LEVEL_TIMEOUT_MS = 180_000;

/** Every clip counts as heard, so that no playback starts. */
const LISTENING = { playCounts: { 0: 1, 1: 1, 2: 1, 3: 1, 4: 1 }, onPlayed: noop, onSkip: noop };

function Player({ exercise, onChange }: { exercise: Exercise; onChange: (response: ItemResponse) => void }) {
  const [response, setResponse] = useState(EMPTY_RESPONSE);
  return (
    <ExerciseView
      exercise={exercise}
      response={response}
      onChange={(nextResponse) => {
        setResponse(nextResponse);
        onChange(nextResponse);
      }}
      isRevealed={false}
      showsPinyin={getBlueprint(exercise.level).showsPinyin}
      listening={LISTENING}
    />
  );
}

/** `getAllByRole` computes the accessibility state of every element, which is too slow for thousands of passages. */
function findControls(role: string, labelPrefix = '') {
  return screen.root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      props.role === role &&
      (props.accessibilityLabel ?? props['aria-label'] ?? '').startsWith(labelPrefix),
  );
}

function pressControl(role: string, index: number, labelPrefix = ''): void {
  const control = findControls(role, labelPrefix)[index];
  if (!control) {
    throw new Error(`No ${role} at index ${index} has a label that starts with "${labelPrefix}"`);
  }
  fireEvent.press(control);
}

function findPieceOrder(exercise: SentenceOrderExercise, isKey: boolean, order: number[] = []): number[] | undefined {
  const pieces = exercise.prompt.pieces.map(getPlainText);
  if (order.length === pieces.length) {
    const text = order.map((index) => pieces[index]).join('');
    return isAcceptedAnswer(exercise.answer, text) === isKey ? order : undefined;
  }
  for (const index of pieces.keys()) {
    const completeOrder = order.includes(index) ? undefined : findPieceOrder(exercise, isKey, [...order, index]);
    if (completeOrder) {
      return completeOrder;
    }
  }
  return undefined;
}

/** Enters the key, or else an answer in which every question is wrong, through the renderer's controls. */
function enterAnswer(exercise: Exercise, isKey: boolean): void {
  const shift = isKey ? 0 : 1;
  switch (exercise.interaction) {
    case 'choice':
      return exercise.prompt.questions.forEach(({ options }, index, questions) => {
        const firstOptionIndex = sumBy(questions.slice(0, index), (question) => question.options.length);
        pressControl('radio', firstOptionIndex + (((exercise.answer[index] ?? 0) + shift) % options.length));
      });
    case 'matching':
    case 'paragraph-order':
      return [...exercise.answer.slice(shift), ...exercise.answer.slice(0, shift)].forEach((optionIndex) =>
        pressControl('radio', optionIndex),
      );
    case 'sentence-order':
      return findPieceOrder(exercise, isKey)?.forEach((pieceIndex) => pressControl('button', pieceIndex, 'Add '));
    case 'character': {
      findControls('button', 'No Chinese keyboard?').forEach((control) => fireEvent.press(control));
      const candidate = exercise.prompt.candidates.find((character) => exercise.answer.includes(character) === isKey);
      return pressControl('button', 0, candidate);
    }
    case 'composition':
      return fireEvent.changeText(screen.getByLabelText('Your answer'), isKey ? exercise.answer[0] : '不知道');
  }
}

/** Returns the score from 0 to 100, or undefined when the renderer reported no response. */
function playExercise(exercise: Exercise, isKey: boolean, services: Services, stores: Stores): number | undefined {
  const responses: ItemResponse[] = [];
  // A chosen option can be changed, so the long passages of choice exercises are mounted once for both answers.
  const playerKey = exercise.interaction === 'choice' ? exercise.id : `${exercise.id}-${isKey}`;
  screen.rerender(
    <View>
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <Player key={playerKey} exercise={exercise} onChange={(response) => responses.push(response)} />
        </StoresContext>
      </ServicesContext>
    </View>,
  );
  enterAnswer(exercise, isKey);
  const response = responses.at(-1);
  return response && mean(scoreExercise(exercise, response).map((isCorrect) => (isCorrect ? 100 : 0)));
}

test.each(EXAM_LEVELS)(
  'every level %i exercise scores 100 for the key and 0 for a wrong answer in its renderer',
  async (level) => {
    const services = createTestServices();
    const stores = await openStores(services);
    render(<View />);

    const scores = content.getExercises(level).map((exercise) => ({
      id: exercise.id,
      keyScore: playExercise(exercise, true, services, stores),
      wrongScore: playExercise(exercise, false, services, stores),
    }));

    expect(scores.length).toBeGreaterThan(200);
    expect(scores.filter(({ keyScore, wrongScore }) => keyScore !== 100 || wrongScore !== 0)).toEqual([]);
  },
  LEVEL_TIMEOUT_MS,
);
