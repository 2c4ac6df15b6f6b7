import { diffChars } from 'diff';

export type CorrectionSegment = { kind: 'kept' | 'added' | 'removed'; text: string };

/** Compares by code point. */
export function diffCorrection(text: string, corrected: string): CorrectionSegment[] {
  return diffChars(text, corrected).map(({ value, added, removed }) => ({
    kind: added ? 'added' : removed ? 'removed' : 'kept',
    text: value,
  }));
}

/** A replacement is one fix, and so is text that moves. */
export function countFixes(segments: CorrectionSegment[]): number {
  const isAddedElsewhere = (text: string) => segments.some((other) => other.kind === 'added' && other.text === text);
  return segments.filter(({ kind, text }, index) => {
    const isReplaced = segments[index + 1]?.kind === 'added';
    return kind === 'added' || (kind === 'removed' && !isReplaced && !isAddedElsewhere(text));
  }).length;
}
