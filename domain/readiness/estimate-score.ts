import { sum, sumBy } from 'es-toolkit';

/** Each part is drawn toward the section's mean as if it had this many further answers at that mean. */
const PRIOR_ANSWER_COUNT = 10;
/** A two-sided confidence level of 94%. */
const Z_SCORE = 1.88;

type PartSample = {
  /** The part's share of the section's points, from 0 to 1. */
  weight: number;
  scores: number[];
};
export type ScoreEstimate = { score: number; low: number; high: number };

/** Returns the part's accuracy from 0 to 1. `samples` are those of its whole section, and must hold an answer. */
export function estimatePartAccuracy({ scores }: PartSample, samples: PartSample[]): number {
  const sectionMean = sumBy(samples, (sample) => sum(sample.scores)) / countAnswers(samples);
  return (sum(scores) + PRIOR_ANSWER_COUNT * sectionMean) / (scores.length + PRIOR_ANSWER_COUNT);
}

/** Weights the parts as the exam does, and returns a score from 0 to 100 with its Wilson interval. */
export function estimateScore(samples: PartSample[]): ScoreEstimate {
  const accuracy = sumBy(samples, (sample) => sample.weight * estimatePartAccuracy(sample, samples));
  const sampleSize = calculateEffectiveSampleSize(samples);
  const correction = Z_SCORE ** 2 / sampleSize;
  const center = (accuracy + correction / 2) / (1 + correction);
  const variance = Math.max(0, accuracy * (1 - accuracy) + correction / 4) / sampleSize;
  const margin = (Z_SCORE * Math.sqrt(variance)) / (1 + correction);
  return { score: toPoints(accuracy), low: toPoints(center - margin), high: toPoints(center + margin) };
}

export function countAnswers(samples: PartSample[]): number {
  return sumBy(samples, (sample) => sample.scores.length);
}

/** Kish's formula: answers that are spread unlike the exam's questions count for fewer. */
function calculateEffectiveSampleSize(samples: PartSample[]): number {
  const getDirectWeight = ({ weight, scores }: PartSample) => weight / (scores.length + PRIOR_ANSWER_COUNT);
  const priorWeight = (PRIOR_ANSWER_COUNT * sumBy(samples, getDirectWeight)) / countAnswers(samples);
  return 1 / sumBy(samples, (sample) => sample.scores.length * (getDirectWeight(sample) + priorWeight) ** 2);
}

function toPoints(share: number): number {
  return Math.round(100 * Math.max(0, share));
}
