import { defineSecret, defineString } from 'firebase-functions/params';

import { gradeRequestSchema } from '@/domain/writing/grade-request';

import { defineCallable } from './callable';
import { gradeAttempt } from './grading/grade-attempt';

const apiKey = defineSecret('GRADER_API_KEY');
const baseUrl = defineString('GRADER_BASE_URL', { description: 'The base URL of an OpenAI-compatible API' });
const model = defineString('GRADER_MODEL', { description: 'A model of that API that supports structured outputs' });

export const gradeWriting = defineCallable(
  gradeRequestSchema,
  (uid, request) =>
    gradeAttempt(uid, request, { apiKey: apiKey.value(), baseUrl: baseUrl.value(), model: model.value() }),
  { secrets: [apiKey] },
);
