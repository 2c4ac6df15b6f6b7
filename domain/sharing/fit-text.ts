import { sumBy } from 'es-toolkit';

/** Upper bounds of glyph widths in the app's fonts, in em. SVG text can be neither wrapped nor measured on a phone. */
const WIDTH_CLASSES = [
  { pattern: /[ !'(),./:;I[\]fijlt|]/, width: 0.42 },
  { pattern: /[%@MWmw]/, width: 1.05 },
  { pattern: /[a-z]/, width: 0.64 },
  { pattern: /[!-~]/, width: 0.8 },
  { pattern: /[\u2e80-\u9fff]/, width: 1 },
];
const OTHER_CHARACTER_WIDTH = 1.3;

type TextBox = { width: number; maxFontSize: number; minSingleLineFontSize: number };

/** Returns one line, or two when one would be too small, and the font size at which they fit `box.width`. */
export function fitText(text: string, box: TextBox): { lines: string[]; fontSize: number } {
  const singleLineFontSize = Math.min(box.maxFontSize, box.width / estimateWidth(text));
  if (singleLineFontSize >= box.minSingleLineFontSize) {
    return { lines: [text], fontSize: singleLineFontSize };
  }
  const lines = splitNearMiddle(text);
  return { lines, fontSize: Math.min(box.minSingleLineFontSize, box.width / Math.max(...lines.map(estimateWidth))) };
}

function estimateWidth(text: string): number {
  return sumBy(
    [...text],
    (character) => WIDTH_CLASSES.find(({ pattern }) => pattern.test(character))?.width ?? OTHER_CHARACTER_WIDTH,
  );
}

/** Splits at a space or slash in the middle half of `text`, or else between its two middle characters. */
function splitNearMiddle(text: string): string[] {
  const characters = [...text];
  const middleIndex = Math.ceil(characters.length / 2);
  const getDistance = (index: number) => Math.abs(index - middleIndex);
  const [splitIndex = middleIndex] = [...characters.keys()]
    .filter((index) => /[ /]/.test(characters[index] ?? '') && getDistance(index) <= characters.length / 4)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return [characters.slice(0, splitIndex), characters.slice(splitIndex)].map((line) => line.join('').trim());
}
