import { createLearner } from '@/dev/testing/fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import { getBundledComposition } from '@/dev/testing/writing-exercises';

import { recordPendingWriting } from './record-answer';
import { createTextResponse } from './response';

test.each([
  [600_000, 600_000],
  [2_700_001, 2_700_000],
])('records a composition that took %i ms as %i ms, with a cap of 45 minutes', (durationMs, expectedDurationMs) => {
  const response = createTextResponse('我很好。');
  const answer = { exercise: getBundledComposition(), response, mode: 'practice', durationMs } as const;

  const { writingGrades } = recordPendingWriting(createLearner(), 'attempt', answer, TEST_START_TIME);

  expect(writingGrades).toMatchObject([{ durationMs: expectedDurationMs }]);
});
