import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import type { WritingExercise } from '@/domain/content/exercise';
import { assessReviewedAnswer, CRITERIA, type Criterion } from '@/domain/writing/rubric';
import type { Assessment } from '@/domain/writing/writing-grade';
import { countCharacters, MAX_WRITING_LENGTH } from '@/domain/writing/writing-text';

import { createModelInput, SYSTEM_PROMPT } from './prompt';

/** Leaves room for the transactions within the 20 seconds that the app waits. */
export const MODEL_TIMEOUT_MS = 15_000;
const MAX_NOTE_LENGTH = 600;
const MAX_CORRECTED_LENGTH = 2 * MAX_WRITING_LENGTH;

export type ModelSettings = { apiKey: string; baseUrl: string; model: string };

/** Makes exactly one model request. Rejects on a timeout, an HTTP error, a refusal or an invalid reply. */
export async function reviewAnswer(
  { apiKey, baseUrl, model }: ModelSettings,
  exercise: WritingExercise,
  text: string,
): Promise<Assessment> {
  const client = new OpenAI({ apiKey, baseURL: baseUrl, maxRetries: 0 });
  const completion = await client.chat.completions.parse(
    {
      model,
      messages: [
        { role: 'system', content: SYSTEM_PROMPT },
        { role: 'user', content: JSON.stringify(createModelInput(exercise, text)) },
      ],
      response_format: zodResponseFormat(createReviewSchema(CRITERIA[exercise.interaction]), 'writing_review'),
    },
    // Unlike the client's `timeout`, a signal also covers reading the response body.
    { signal: AbortSignal.timeout(MODEL_TIMEOUT_MS) },
  );
  const review = completion.choices[0]?.message.parsed;
  if (!review) {
    throw new Error(`Model "${model}" refused or returned no content for exercise "${exercise.id}"`);
  }
  return assessReviewedAnswer(exercise, text, review);
}

function createReviewSchema(criteria: Criterion[]) {
  const markSchemas = criteria.map(({ name, maxPoints }) => {
    const markSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH), points: z.int().min(0).max(maxPoints) });
    return [name, markSchema] as const;
  });
  return z.object({
    marks: z.object(Object.fromEntries(markSchemas)),
    corrected: createTextSchema(MAX_CORRECTED_LENGTH),
  });
}

/** A refinement stays out of the JSON schema, where not every vendor accepts `maxLength`. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      (text) => text.trim() !== '' && countCharacters(text) <= maxLength,
      `Expected 1 to ${maxLength} characters`,
    );
}
