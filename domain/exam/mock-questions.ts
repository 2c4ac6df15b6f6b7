import { groupBy, range } from 'es-toolkit';

import type { ExamSection } from '@/domain/content/exercise';

type PaperItem = { section: ExamSection; type: string; questionCount: number };

export type NumberedQuestion<Item> = {
  item: Item;
  /** The index of `item` among the items of all sections. */
  itemIndex: number;
  /** The index of the question within `item`. */
  questionIndex: number;
  /** Counts from 1 in each section. */
  number: number;
};

export function numberQuestions<Item extends PaperItem>(items: Item[], section: ExamSection): NumberedQuestion<Item>[] {
  return items
    .flatMap((item, itemIndex) =>
      item.section === section
        ? range(item.questionCount).map((questionIndex) => ({ item, itemIndex, questionIndex }))
        : [],
    )
    .map((question, index) => ({ ...question, number: index + 1 }));
}

export function groupByPart<Question extends { item: PaperItem }>(
  questions: Question[],
): { type: string; questions: Question[] }[] {
  return Object.entries(groupBy(questions, ({ item }) => item.type)).map(([type, partQuestions]) => ({
    type,
    questions: partQuestions,
  }));
}

/** `L2` is "Part 2". */
export function formatPartNumber(type: string): string {
  return `Part ${type.slice(1)}`;
}

/** Returns "Question 14 of 30", or "Questions 6–10 of 30" for a set. */
export function formatQuestionRange(questions: NumberedQuestion<PaperItem>[], itemIndex: number): string {
  const numbers = questions.filter((question) => question.itemIndex === itemIndex).map(({ number }) => number);
  const rangeText = numbers.length > 1 ? `Questions ${numbers[0]}–${numbers.at(-1)}` : `Question ${numbers[0]}`;
  return `${rangeText} of\u00a0${questions.length}`;
}
