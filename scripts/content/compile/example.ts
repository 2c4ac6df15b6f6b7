import type { Example } from '@/domain/content/word';
import type { ReportError } from '../content-error';
import { encodeSegments, joinSegmentText, type Segment } from '../text/segment';
import { formatSentencePinyin } from '../text/sentence-pinyin';

export function createExample(segments: Segment[], translation: string): Example {
  return {
    zh: joinSegmentText(segments),
    py: formatSentencePinyin(segments),
    en: translation,
    tokens: encodeSegments(segments),
  };
}

export function checkPunctuation(segments: Segment[], report: ReportError): void {
  const match = /\p{Script=Han}[,?!;:.]|(?<!_)(?:_{1,3}|_{5,})(?!_)/u.exec(joinSegmentText(segments));
  if (match) {
    report(`"${match[0]}": use full-width punctuation, and four underscores for a blank`);
  }
}
