const MIN_PASSING_ACCURACY = 0.6;

export function isPassingResult(verdicts: boolean[]): boolean {
  return verdicts.filter(Boolean).length >= MIN_PASSING_ACCURACY * verdicts.length;
}
