const MIN_CORRECT_SCORE = 60;
const CORRECT_XP = 10;
const WRONG_XP = 2;

export const CHECKPOINT_BONUS_XP = 50;

export function isCorrectScore(score: number): boolean {
  return score >= MIN_CORRECT_SCORE;
}

export function getAnswerXp(isCorrect: boolean): number {
  return isCorrect ? CORRECT_XP : WRONG_XP;
}
