import type { Example, Word } from '@/domain/content/word';
import { checkGlyphs } from '../checks/glyphs';
import { checkVocabulary } from '../checks/vocabulary';
import type { ReportError } from '../content-error';
import type { ParsedWord } from '../source/parse-sources';
import type { ExampleSource } from '../source/schemas';
import { annotateChinese } from '../text/annotate';
import { getFrequency } from '../text/dictionary';
import { getEntries, MAX_LEVEL, type Headword, type Lexicon, type LexiconEntry } from '../text/lexicon';
import { removeTone, toNumberedSyllable } from '../text/pinyin';
import { checkPunctuation, createExample } from './example';
import { deriveTraditional } from './traditional';

/** The corpus counts spellings, so a homograph of a lower-level word gets a share of the count. */
const HOMOGRAPH_FREQUENCY_SHARE = 0.05;

export function compileWord(
  { source, level }: ParsedWord,
  { entry, variant }: Headword,
  lexicon: Lexicon,
  report: ReportError,
): Word {
  if (source.examples.length === 0 && level < MAX_LEVEL) {
    report('examples: a word of levels 1–6 needs an example');
  }
  const formatNumbered = (syllables: string[]) => syllables.map(toNumberedSyllable).join(' ');
  const hasLowerLevelHomograph = getEntries(lexicon, entry.hanzi).some(
    (other) => other.kind === 'word' && other.level < level,
  );
  const frequency = Math.max(getFrequency(entry.hanzi), getFrequency(entry.hanzi.replace(/(?<=..)儿$/, '')));
  const traditional = source.traditional ?? deriveTraditional(entry, source.glosses[0] ?? '');
  checkGlyphs(traditional, report);
  return {
    id: entry.id,
    hanzi: entry.hanzi,
    pinyin: entry.pinyin,
    pinyinPlain: removeTone(entry.syllables.join('')).replaceAll('ü', 'v'),
    pinyinNumbered: formatNumbered(entry.syllables),
    variant: variant && {
      hanzi: variant.hanzi,
      pinyin: variant.pinyin,
      pinyinNumbered: formatNumbered(variant.syllables),
    },
    traditional,
    partsOfSpeech: source.pos,
    glosses: source.glosses,
    measureWord: source.measureWord,
    level,
    frequency: Math.round(frequency * (hasLowerLevelHomograph ? HOMOGRAPH_FREQUENCY_SHARE : 1)),
    examples: source.examples.map((example) => compileWordExample(example, entry, lexicon, report)),
  };
}

function compileWordExample(
  { zh, en }: ExampleSource,
  entry: LexiconEntry,
  lexicon: Lexicon,
  report: ReportError,
): Example {
  const options = { lexicon, level: entry.level, headwordId: entry.id };
  const segments = annotateChinese(zh, options, report);
  if (!segments.some((segment) => segment.entry?.id === entry.id)) {
    report(`the example does not contain ${entry.hanzi} as a word: ${segments.map(({ text }) => text).join('|')}`);
  }
  checkPunctuation(segments, report);
  checkVocabulary(segments, options, (cause) => report(`${cause} in "${zh}"`));
  return createExample(segments, en);
}
