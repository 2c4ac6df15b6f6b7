import { compileContent } from './compile-content';
import { CONTENT_DIRECTORY, readSourceFiles } from './source/read-source-files';

const files = readSourceFiles(CONTENT_DIRECTORY).filter(({ path }) => /\/units\/|^glossary\//.test(path));
const words = compileContent(files, [1, 2, 3]).content.levels.flatMap((level) => level.words);

test.each([
  ['说-shuo1', 'shuō', '說', 'to speak'],
  ['只-zhi1', 'zhī', '隻', 'measure word'],
  ['只-zhi3', 'zhǐ', '只', 'only'],
  ['女孩儿-nv3hai2r5', 'nǚháir', '女孩兒', 'girl'],
  ['东西-dong1xi5', 'dōngxi', '東西', 'thing'],
  ['长-chang2', 'cháng', '長', 'long'],
  ['长-zhang3', 'zhǎng', '長', 'to grow'],
])('%s is %s, %s, "%s"', (id, pinyin, traditional, gloss) => {
  const word = words.find((candidate) => candidate.id === id);

  expect(word).toMatchObject({ pinyin, traditional });
  expect(word?.glosses[0]).toContain(gloss);
});
