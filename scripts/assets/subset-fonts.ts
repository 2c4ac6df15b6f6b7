import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';
import subsetFont from 'subset-font';

import { compileContent } from '../content/compile-content';
import { CONTENT_DIRECTORY, readSourceFiles } from '../content/source/read-source-files';
import { loadHanziLibrary } from '../content/text/dictionary';

const OUTPUT_DIRECTORY = 'assets/fonts';
const COMMON_CHARACTER_COUNT = 3500;
const COMPONENTS = '亻氵讠饣扌忄艹辶廴钅纟犭礻衤宀冖冫刂阝卩灬疒罒攵夂彳亠勹囗广厂尸巾弓欠殳⺮⺌⻊牜覀';

const FONTS = [
  { name: 'Inter-Regular', packageName: 'inter', style: '400Regular', isChinese: false },
  { name: 'Inter-SemiBold', packageName: 'inter', style: '600SemiBold', isChinese: false },
  { name: 'SourceSerif4-SemiBold', packageName: 'source-serif-4', style: '600SemiBold', isChinese: false },
  { name: 'NotoSansSC-Regular', packageName: 'noto-sans-sc', style: '400Regular', isChinese: true },
  { name: 'NotoSerifSC-SemiBold', packageName: 'noto-serif-sc', style: '600SemiBold', isChinese: true },
];

function listCharacters(...ranges: [first: number, last: number][]): string {
  return ranges.map(([first, last]) => String.fromCodePoint(...range(first, last + 1))).join('');
}

const LATIN_CHARACTERS =
  listCharacters([0x20, 0x7e], [0xa0, 0x17f], [0x1cd, 0x1dc], [0x1f8, 0x1f9], [0x300, 0x30c], [0x2010, 0x203a]) +
  'ḿ€℃←↑→↓−≈≠≤≥✓';
const CHINESE_PUNCTUATION = listCharacters([0x3000, 0x301f], [0xff01, 0xff5e], [0x2460, 0x2469]) + '￥';

/** The common characters, and those of the content with their traditional forms. */
function listChineseCharacters(): string {
  const files = readSourceFiles(CONTENT_DIRECTORY);
  const sourceTexts = files.map(({ text }) => text);
  const words = compileContent(files).content.levels.flatMap((level) => level.words);
  const traditionalForms = words.map(({ traditional }) => traditional);
  const commonCharacters = range(1, COMMON_CHARACTER_COUNT + 1).map(
    (position) => loadHanziLibrary().getCharacterInFrequencyListByPosition(position).character,
  );
  return [...sourceTexts, ...traditionalForms, ...commonCharacters, COMPONENTS, CHINESE_PUNCTUATION].join('');
}

async function subsetFonts(packageDirectory: string): Promise<void> {
  const chineseCharacters = listChineseCharacters();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const { name, packageName, style, isChinese } of FONTS) {
    const [family] = name.split('-');
    const font = readFileSync(path.join(packageDirectory, packageName, style, `${family}_${style}.ttf`));
    const subset = await subsetFont(font, LATIN_CHARACTERS + (isChinese ? chineseCharacters : ''), {
      targetFormat: 'sfnt',
    });
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.ttf`), subset);
    copyFileSync(
      path.join(packageDirectory, packageName, 'LICENSE_FONT'),
      path.join(OUTPUT_DIRECTORY, `${family}-OFL.txt`),
    );
    console.log(`${name}.ttf: ${Math.round(subset.length / 1024)} KB`);
  }
}

const [packageDirectory] = process.argv.slice(2);
if (!packageDirectory) {
  console.error('Usage: npm run assets:fonts -- DIRECTORY/node_modules/@expo-google-fonts');
  process.exit(1);
}
void subsetFonts(packageDirectory);
