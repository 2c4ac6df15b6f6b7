import { readFileSync } from 'node:fs';
import path from 'node:path';

import { once, uniq } from 'es-toolkit';
import { create as createFont } from 'fontkit';

import type { ReportError } from '../content-error';
import { isHanzi } from '../text/markup';

const FONT_DIRECTORY = path.join(__dirname, '../../../assets/fonts');

function readCodePoints(fontName: string): Set<number> {
  const font = createFont(readFileSync(path.join(FONT_DIRECTORY, `${fontName}.ttf`)));
  return new Set('characterSet' in font ? font.characterSet : []);
}

const loadCodePoints = once(() => ({
  chinese: readCodePoints('NotoSansSC-Regular'),
  latin: readCodePoints('Inter-Regular'),
}));

/** Reports the characters of `text` that the bundled fonts cannot draw. Both Chinese fonts have the same subset. */
export function checkGlyphs(text: string, report: ReportError): void {
  const { chinese, latin } = loadCodePoints();
  const missingCharacters = uniq([...text.replace(/\s/g, '')]).filter((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return !chinese.has(codePoint) && (isHanzi(character) || !latin.has(codePoint));
  });
  if (missingCharacters.length > 0) {
    report(`the bundled fonts have no glyph for ${missingCharacters.join(' ')}; run "npm run assets:fonts"`);
  }
}
