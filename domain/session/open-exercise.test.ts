import { createLearner, createSession } from '@/dev/testing/fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';
import { createTextResponse } from '@/domain/scoring/response';

import { getOpenExercise, recordOpenPlay, saveOpenResponse } from './open-exercise';
import { skipItem } from './revise-items';
import { createExerciseItem } from './session-items';

const TILE_RESPONSE = { selections: [1], text: '喜欢' };

function startSession(): SessionDriver {
  const session = createSession(['first', 'second'].map(createExerciseItem));
  return new SessionDriver(createLearner({ documents: { session } }));
}

test('does not give the next exercise the plays of a skipped one', () => {
  const driver = startSession().apply((_session, { learner }) => recordOpenPlay(learner, 'first', 0));

  expect(getOpenExercise(driver.apply(skipItem).session, 'second').playCounts).toEqual({});
});

test('ignores a play that ends after its exercise was skipped', () => {
  expect(recordOpenPlay(startSession().apply(skipItem).learner, 'first', 0)).toEqual({});
});

test('replaces the stored tiles with a draft when the learner types instead', () => {
  const { learner, session } = startSession()
    .apply((_session, context) => saveOpenResponse(context.learner, 'first', TILE_RESPONSE))
    .apply((_session, context) => saveOpenResponse(context.learner, 'first', createTextResponse('喜欢')));

  expect(getOpenExercise(session, 'first').response).toBeUndefined();
  expect(learner.drafts).toEqual({ first: '喜欢' });
});

test('does not rewrite the session for a keystroke', () => {
  const edits = saveOpenResponse(startSession().learner, 'first', createTextResponse('我'));

  expect(edits).toEqual({ documents: { drafts: { first: '我' } } });
});

test('removes the progress once the exercise is answered', () => {
  const driver = new SessionDriver().start({ kind: 'drill', level: 1, section: 'listening', type: 'L2' });
  const [item] = driver.session.items;
  driver.apply((_session, { learner }) => recordOpenPlay(learner, item?.kind === 'exercise' ? item.exerciseId : '', 0));
  expect(driver.session.openExercise?.playCounts).toEqual({ 0: 1 });

  expect(driver.answer(true).session.openExercise).toBeUndefined();
});
