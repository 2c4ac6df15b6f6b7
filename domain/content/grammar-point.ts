import { z } from 'zod';

import { annotatedTextSchema } from './annotated-text';
import { levelSchema } from './level';
import { exampleSchema } from './word';

export const grammarPointSchema = z.object({
  id: z.string(),
  level: levelSchema,
  pattern: z.string(),
  title: z.string(),
  explanation: z.string(),
  explanationTokens: annotatedTextSchema,
  examples: z.array(exampleSchema),
  mistake: z.object({ wrong: z.string(), right: annotatedTextSchema, note: annotatedTextSchema }),
  wordIds: z.array(z.string()),
  exerciseIds: z.array(z.string()),
  syllabusRows: z.array(z.number().int()),
});
export type GrammarPoint = z.infer<typeof grammarPointSchema>;
