import { maxBy, once } from 'es-toolkit';
import { Converter } from 'opencc-js/cn2t';

import { lookUpDefinitions } from '../text/dictionary';
import type { Spelling } from '../text/lexicon';

const getTraditionalConverter = once(() => Converter({ from: 'cn', to: 'tw' }));

function listKeywords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
}

/**
 * Takes the form of the CC-CEDICT entry that fits the word, and OpenCC's conversion where there is none.
 * The form of a single character depends on reading and meaning: 只 zhī is 隻, and 面 "flour" is 麵.
 */
export function deriveTraditional({ hanzi, syllables }: Spelling, gloss: string): string {
  const converted = getTraditionalConverter()(hanzi);
  const isCharacter = hanzi.length === 1;
  const keywords = isCharacter ? listKeywords(gloss.replace('measure word', 'classifier')) : [];
  const definitions = lookUpDefinitions(hanzi)
    .filter(({ meaning }) => !/^(\S+ )?variant of/.test(meaning))
    .filter((definition) => !isCharacter || (!definition.isName && definition.syllables[0] === syllables[0]));
  const bestDefinition = maxBy(definitions, ({ meaning, traditional }) => {
    const sharedKeywordCount = keywords.filter((keyword) => listKeywords(meaning).includes(keyword)).length;
    return sharedKeywordCount + (traditional === converted ? 0.5 : 0);
  });
  return bestDefinition?.traditional ?? converted;
}
