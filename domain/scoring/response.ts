import { z } from 'zod';

/** What the learner entered: one option index per question (null while unanswered), or a written text. */
export const responseSchema = z.object({
  selections: z.array(z.number().nullable()),
  text: z.string(),
});
export type ItemResponse = z.infer<typeof responseSchema>;

/** In code points. `firestore.rules` accepts 2,000 UTF-16 units. */
const MAX_STORED_TEXT_LENGTH = 1_000;

export const EMPTY_RESPONSE: ItemResponse = { selections: [], text: '' };

export function createSelectionResponse(selections: (number | null)[]): ItemResponse {
  return { selections, text: '' };
}

export function createTextResponse(text: string): ItemResponse {
  return { selections: [], text };
}

export function selectOption(
  response: ItemResponse,
  questionCount: number,
  questionIndex: number,
  optionIndex: number | null,
): ItemResponse {
  return createSelectionResponse(
    Array.from({ length: questionCount }, (_, index) =>
      index === questionIndex ? optionIndex : (response.selections[index] ?? null),
    ),
  );
}

/** Takes the option away from any other question that uses it. */
export function releaseOption(response: ItemResponse, optionIndex: number): ItemResponse {
  return createSelectionResponse(
    response.selections.map((selection) => (selection === optionIndex ? null : selection)),
  );
}

/** Returns the first question without an answer, or undefined when all have one. */
export function findUnansweredIndex(response: ItemResponse, questionCount: number): number | undefined {
  return Array.from({ length: questionCount }, (_, index) => index).find(
    (index) => (response.selections[index] ?? null) === null,
  );
}

export function hasQuestionAnswer({ selections, text }: ItemResponse, questionIndex: number): boolean {
  return text.trim() !== '' || (selections[questionIndex] ?? null) !== null;
}

/** Trims the text and cuts it to `maxLength` code points. The default keeps a synced record acceptable to the server. */
export function truncateResponse(response: ItemResponse, maxLength = MAX_STORED_TEXT_LENGTH): ItemResponse {
  return { ...response, text: [...response.text.trim()].slice(0, maxLength).join('') };
}
