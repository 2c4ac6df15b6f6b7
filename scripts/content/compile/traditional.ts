import { maxBy, once } from 'es-toolkit';
import { Converter } from 'opencc-js/cn2t';

import { lookUpDefinitions } from '../text/dictionary';
import type { Spelling } from '../text/lexicon';

export const getTraditionalConverter = once(() => Converter({ from: 'cn', to: 'tw' }));

function listKeywords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
}

/** Uses OpenCC, except for a single character, whose form depends on reading and meaning (只 zhī is 隻, 面 "flour" 麵). */
export function deriveTraditional({ hanzi, syllables }: Spelling, glosses: string[]): string {
  const converted = getTraditionalConverter()(hanzi);
  if (hanzi.length > 1) {
    return converted;
  }
  const keywords = listKeywords(glosses.join(' ').replace('measure word', 'classifier'));
  const definitions = lookUpDefinitions(hanzi).filter(
    (definition) =>
      !definition.isName && definition.syllables[0] === syllables[0] && !/^(\S+ )?variant of/.test(definition.meaning),
  );
  const bestDefinition = maxBy(definitions, ({ meaning, traditional }) => {
    const sharedKeywordCount = keywords.filter((keyword) => listKeywords(meaning).includes(keyword)).length;
    return sharedKeywordCount + (traditional === converted ? 0.5 : 0);
  });
  return bestDefinition?.traditional ?? converted;
}
