import { groupBy } from 'es-toolkit';

import type { ContentError, SourceLocation } from '../content-error';
import type { ParsedExercise, ParsedUnit } from '../source/parse-sources';
import { countHanzi, removeMarkup } from '../text/markup';
import { measureExercise } from './measure-exercise';

type KeyedLocation = SourceLocation & { key: string };

const MAX_FRAME_USE_COUNT = 3;
/** Shorter stimuli, such as a single word or a greeting, recur naturally. */
const MIN_UNIQUE_STIMULUS_LENGTH = 8;

/** Reports every use of a key after the first `maxCount`. */
export function reportDuplicates(name: string, items: KeyedLocation[], errors: ContentError[], maxCount = 1): void {
  for (const [first, ...others] of Object.values(groupBy(items, ({ key }) => key))) {
    for (const { file, entry, key } of others.slice(maxCount - 1)) {
      const firstLocation = [first?.file, first?.entry].filter(Boolean).join(' ');
      errors.push({
        file,
        entry,
        cause: `duplicate ${name} "${key.slice(0, 40).replaceAll('\n', ' ')}", first in ${firstLocation}`,
      });
    }
  }
}

export function checkExampleDuplicates(units: ParsedUnit[], errors: ContentError[]): void {
  const examples = units
    .flatMap(({ words }) => words)
    .flatMap(({ file, entry, source }) =>
      source.examples.map(({ zh }) => ({ file, entry, key: removeMarkup(zh), hanzi: source.hanzi })),
    );
  const frames = examples.map((example) => ({ ...example, key: example.key.replace(example.hanzi, '…') }));
  reportDuplicates('example', examples, errors);
  reportDuplicates('sentence frame', frames, errors, MAX_FRAME_USE_COUNT);
}

export function checkStimulusDuplicates(exercises: ParsedExercise[], errors: ContentError[]): void {
  const stimuli = exercises.flatMap(({ file, entry, source }) =>
    measureExercise(source).stimuli.map(({ text }) => ({ file, entry, key: text.replace(/[[\]]/g, '') })),
  );
  reportDuplicates(
    'stimulus',
    stimuli.filter(({ key }) => countHanzi(key) >= MIN_UNIQUE_STIMULUS_LENGTH),
    errors,
  );
}
