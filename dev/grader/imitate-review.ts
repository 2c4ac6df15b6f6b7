import { clamp, sumBy, uniq } from 'es-toolkit';

import type { ModelReview } from '@/domain/writing/rubric';
import type { ModelInput } from '@/functions/src/grading/prompt';

type Finding = { share: number; note: string };

const HANZI_PATTERN = /\p{Script=Han}/gu;
const DEFAULT_MIN_LENGTH = 5;
/** An answer that has this share of its characters in common with the task counts as fully on topic. */
const ON_TOPIC_OVERLAP = 0.4;
const PENALTY_PER_ERROR = 0.35;

const ERROR_RULES = [
  { criterion: 'Grammar', pattern: /不有/g, replacement: '没有', note: '有 is negated with 没.' },
  { criterion: 'Grammar', pattern: /(?<![但可就还总真])是很/g, replacement: '很', note: 'An adjective needs no 是.' },
  { criterion: 'Vocabulary', pattern: /二个/g, replacement: '两个', note: 'Use 两 before a measure word.' },
  { criterion: 'Characters', pattern: /([玩跑说写唱])的很/g, replacement: '$1得很', note: 'Write 得 after a verb.' },
  { criterion: 'Characters', pattern: /(?<=\p{Script=Han})$/gu, replacement: '。', note: 'End with a full stop.' },
];

/** Marks an answer by counting characters and matching a few patterns. It understands no Chinese. */
export function imitateReview({ task, criteria, learnerAnswer }: ModelInput): ModelReview {
  const taskFinding = measureTask(task, learnerAnswer);
  const marks = criteria.map(({ name, maxPoints }) => {
    const isRuleBased = ERROR_RULES.some((rule) => rule.criterion === name);
    const { share, note } = isRuleBased ? findErrors(name, learnerAnswer) : { ...taskFinding, share: 1 };
    return [name, { points: Math.round(maxPoints * share * taskFinding.share), note: `Stand-in: ${note}` }] as const;
  });
  const corrected = ERROR_RULES.reduce((text, rule) => text.replace(rule.pattern, rule.replacement), learnerAnswer);
  return { marks: Object.fromEntries(marks), corrected };
}

function measureTask(task: ModelInput['task'], answer: string): Finding {
  const { material, modelAnswers, requiredWords = [], minLength = DEFAULT_MIN_LENGTH } = task;
  const hanzi = answer.match(HANZI_PATTERN) ?? [];
  if (hanzi.length === 0) {
    return { share: 0, note: 'The answer has no Chinese characters.' };
  }
  const taskText = [...material, ...modelAnswers].join('');
  const overlap = uniq(hanzi).filter((character) => taskText.includes(character)).length / uniq(hanzi).length;
  const missingWords = requiredWords.filter((word) => !answer.includes(word));
  const share =
    Math.min(1, overlap / ON_TOPIC_OVERLAP) * Math.min(1, [...answer].length / minLength) * 0.5 ** missingWords.length;
  const note =
    missingWords.length > 0
      ? `The answer does not use ${missingWords.join(', ')}.`
      : `${Math.round(overlap * 100)}% of its characters occur in the task or the model answer.`;
  return { share, note };
}

function findErrors(criterion: string, answer: string): Finding {
  const rules = ERROR_RULES.filter((rule) => rule.criterion === criterion && answer.search(rule.pattern) !== -1);
  const errorCount = sumBy(rules, (rule) => answer.match(rule.pattern)?.length ?? 0);
  return {
    share: clamp(1 - errorCount * PENALTY_PER_ERROR, 0, 1),
    note: rules.map((rule) => rule.note).join(' ') || 'None of its error patterns matched.',
  };
}
