import { z } from 'zod';

import { reviewAnswer, type ModelSettings } from '@/functions/src/grading/review-answer';

import { LABELLED_ANSWERS, SCORE_BANDS, type LabelledAnswer } from './answer-set';

const environmentSchema = z.object({
  GRADER_API_KEY: z.string().min(1),
  GRADER_BASE_URL: z.url(),
  GRADER_MODEL: z.string().min(1),
});

/** Prints the model's review of one answer, and resolves to whether its score is in the expected band. */
async function evaluateAnswer(settings: ModelSettings, { label, exercise, text }: LabelledAnswer): Promise<boolean> {
  const [minScore, maxScore] = SCORE_BANDS[label];
  const title = `HSK ${exercise.level} ${label}, expected ${minScore}-${maxScore}`;
  const startTime = Date.now();
  try {
    const { score, rubric, corrected } = await reviewAnswer(settings, exercise, text);
    const isInBand = score >= minScore && score <= maxScore;
    console.log(`${isInBand ? 'PASS' : 'FAIL'} ${title}: ${score} in ${Date.now() - startTime} ms`);
    console.log(`  Answer: ${JSON.stringify(text)}\n  Corrected: ${JSON.stringify(corrected)}`);
    rubric.forEach((line) => console.log(`  ${line.criterion} ${line.points}/${line.maxPoints}: ${line.note}`));
    return isInBand;
  } catch (error) {
    console.log(`FAIL ${title}: ${String(error)}`);
    return false;
  }
}

async function evaluateModel(): Promise<boolean> {
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (error) {
    console.error(`Set these environment variables: ${error.issues.map((issue) => issue.path[0]).join(', ')}`);
    return false;
  }
  const { GRADER_API_KEY: apiKey, GRADER_BASE_URL: baseUrl, GRADER_MODEL: model } = environment;
  let passCount = 0;
  for (const answer of LABELLED_ANSWERS) {
    passCount += Number(await evaluateAnswer({ apiKey, baseUrl, model }, answer));
  }
  console.log(`\n${model}: ${passCount} of ${LABELLED_ANSWERS.length} answers scored in their expected band`);
  return passCount === LABELLED_ANSWERS.length;
}

void evaluateModel().then((hasPassed) => {
  process.exitCode = hasPassed ? 0 : 1;
});
