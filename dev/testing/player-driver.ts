import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Exercise } from '@/domain/content/exercise';
import type { ItemResponse } from '@/domain/scoring/response';
import type { Services } from '@/services/services';

import { findStoredSession, press } from './app-driver';
import { content } from './fixtures';
import { createItemResponse } from './session-driver';

/** Answers the open word question or single-question exercise through the screen. */
export async function answerCurrentItem(services: Services, isCorrect: boolean): Promise<void> {
  const { items, index } = await findStoredSession(services);
  const item = items[index];
  const exercise = item?.kind === 'exercise' ? content.findExercise(item.exerciseId) : undefined;
  await enterResponse(exercise, createItemResponse(item, isCorrect, content));
}

/** Plays the open session to its summary; `isCorrect` receives the number of answers given so far. */
export async function finishSession(
  services: Services,
  isCorrect: (answerCount: number) => boolean = () => true,
): Promise<void> {
  for (
    let session = await findStoredSession(services);
    session.index < session.items.length;
    session = await findStoredSession(services)
  ) {
    if (screen.queryByText('Got it')) {
      await press('Got it');
    } else {
      await answerCurrentItem(services, isCorrect(session.outcomes.length));
      await press('Next');
    }
  }
}

async function enterResponse(exercise: Exercise | undefined, { selections, text }: ItemResponse): Promise<void> {
  if (!exercise || exercise.interaction === 'choice') {
    const option = screen.getAllByRole('radio')[selections[0] ?? 0];
    await act(async () => option && fireEvent.press(option));
    return;
  }
  if (exercise.interaction === 'sentence-order') {
    await press('Type instead');
  }
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
  await press(/^(Check|Submit)$/);
}
