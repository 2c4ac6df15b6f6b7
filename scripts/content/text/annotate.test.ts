import { noop } from 'es-toolkit';

import type { Level } from '@/domain/content/level';
import { parseSources } from '../source/parse-sources';
import { CONTENT_DIRECTORY, readSourceFiles } from '../source/read-source-files';
import { annotateChinese } from './annotate';
import { annotateMixed } from './annotate-mixed';
import { createLexicon } from './lexicon';
import { encodeSegments, formatPinyin, type Segment } from './segment';
import { formatSentencePinyin } from './sentence-pinyin';

const unitFiles = readSourceFiles(CONTENT_DIRECTORY).filter(({ path }) => path.includes('/units/'));
const words = parseSources(unitFiles, []).units.flatMap((unit) => unit.words);
const lexicon = createLexicon(
  words,
  [
    { file: 'glossary/names.yaml', hanzi: '北京', pinyin: 'Běijīng', gloss: 'Beijing' },
    { file: 'glossary/names.yaml', hanzi: '张', pinyin: 'Zhāng', gloss: 'Zhang (a surname)' },
    { file: 'glossary/words-g-l.yaml', hanzi: '话', pinyin: 'huà', gloss: 'words' },
    { file: 'glossary/words-g-l.yaml', hanzi: '觉', pinyin: 'jiào', gloss: 'sleep' },
    { file: 'glossary/words-g-l.yaml', hanzi: '来说', pinyin: 'láishuō', gloss: 'speaking of' },
    { file: 'glossary/words-m-s.yaml', hanzi: '描', pinyin: 'miáo', gloss: 'to trace' },
    { file: 'glossary/words-t-z.yaml', hanzi: '问好', pinyin: 'wènhǎo', gloss: 'to say hello' },
    { file: 'glossary/words-t-z.yaml', hanzi: '应', pinyin: 'yīng', gloss: 'should' },
  ],
  [],
);

function annotateText(text: string, level: Level = 6, headwordId?: string): Segment[] {
  return annotateChinese(text, { lexicon, level, headwordId }, noop);
}

function listErrors(text: string): string[] {
  const causes: string[] = [];
  annotateChinese(text, { lexicon, level: 6 }, (cause) => causes.push(cause));
  return causes;
}

describe('readings', () => {
  test.each([
    ['我们都是学生', 'wǒmen dōu shì xuéshēng'],
    ['北京是首都', 'Běijīng shì shǒudū'],
    ['我得{děi}走了', 'wǒ děi zǒu le'],
    ['跑得很快', 'pǎo de hěn kuài'],
    ['买东西', 'mǎi dōngxi'],
    ['三只猫', 'sān zhī māo'],
    ['不是', 'bú shì'],
    ['不好', 'bù hǎo'],
    ['要不要', 'yào bu yào'],
    ['看不见', 'kàn bu jiàn'],
    ['吃不了', 'chī bu liǎo'],
    ['还不到八点', 'hái bú dào bā diǎn'],
    ['一个', 'yí gè'],
    ['一本', 'yì běn'],
    ['第一次', 'dì yī cì'],
    ['一月一号', 'yī yuè yī hào'],
    ['一百一十一', 'yì bǎi yī shí yī'],
    ['看一看', 'kàn yi kàn'],
    ['看看', 'kànkan'],
    ['张张{zhāngzhāng}都好看', 'zhāngzhāng dōu hǎokàn'],
    ['敲敲打打{qiāoqiāodǎdǎ}', 'qiāoqiāo dǎdǎ'],
    ['转转{zhuànzhuan}', 'zhuànzhuan'],
    ['高高兴兴', 'gāogāoxìngxìng'],
    ['喜不喜欢', 'xǐbuxǐhuan'],
    ['有事儿', 'yǒu shìr'],
    ['无儿{ér}无女', 'wú ér wú nǚ'],
    ['我们应注意安全', 'wǒmen yīng zhùyì ānquán'],
    ['应{yìng}读者的要求', 'yìng dúzhě de yāoqiú'],
    ['请了三天假', 'qǐng le sān tiān jià'],
    ['从不迟到', 'cóng bù chídào'],
    ['从不放弃', 'cóng bú fàngqì'],
    ['观众无不{wúbú}被打动', 'guānzhòng wúbú bèi dǎdòng'],
  ])('reads %s as %s', (text, expected) => {
    expect(annotateText(text).map(formatPinyin).join(' ')).toBe(expected);
  });

  describe.each([
    [
      '不',
      'bu',
      [
        '接收不到',
        '连接不上',
        '闲不住',
        '长{zhǎng}不大',
        '学不会',
        '长{zhǎng}不好',
        '忙不过来',
        '睡不着觉',
        '急不得{de}',
      ],
    ],
    ['不', 'bù', ['天气不好', '留下不好的印象', '干脆不来']],
    ['不', 'bú', ['使用不到一年', '变化不大', '他说不会下雨']],
    ['上', 'shang', ['桌子上有书', '忘在车上了', '街上车很多', '在工作上', '这张画上']],
    [
      '上',
      'shàng',
      ['孩子上车', '在北京上大学', '妈妈上了节目', '姐姐上个月', '带上伞', '描上', '往上看', '楼上', '桌子上{shàng}'],
    ],
    ['里', 'li', ['家里', '房间里', '十分钟里']],
    ['里', 'lǐ', ['十里', '十多里', '往里走', '房间里外']],
  ])('reads %s as %s', (character, expected, texts) => {
    test.each(texts)('in %s', (text) => {
      expect(annotateText(text).find((segment) => segment.text === character)?.syllables).toEqual([expected]);
    });
  });

  test('writes a sentence with a capital and Latin punctuation', () => {
    expect(formatSentencePinyin(annotateText('同学们，我三十二岁。'))).toBe("Tóngxuémen, wǒ sānshí'èr suì.");
  });
});

describe('word boundaries', () => {
  test.each([
    ['一个人', '一|个|人'],
    ['个人信息', '个人|信息'],
    ['三点十分', '三|点|十|分'],
    ['努力才能成功', '努力|才|能|成功'],
    ['才能{cáinéng}重要', '才能|重要'],
    ['对我来说很难', '对|我|来说|很|难'],
    ['我来说一下', '我|来|说|一下'],
    ['向他问好', '向|他|问好'],
    ['先问好时间', '先|问|好|时间'],
    ['马|上', '马|上'],
    ['我觉得{de}好', '我|觉得|好'],
    ['他<u>很忙</u>，我____。', '他|<u>|很|忙|</u>|，|我|____|。'],
  ])('splits %s as %s', (text, expected) => {
    expect(
      annotateText(text)
        .map((segment) => segment.text)
        .join('|'),
    ).toBe(expected);
  });
});

describe('entries', () => {
  test.each([
    ['花钱', 0, '花-hua1-1'],
    ['买花', 1, '花-hua1-2'],
    ['花{2}钱', 0, '花-hua1-2'],
    ['睡了一觉', 3, '睡觉-shui4jiao4'],
    ['把觉睡够', 1, 'g-觉'],
    ['他说的话我不信', 1, '说-shuo1'],
    ['考完试', 2, '考试-kao3shi4'],
    ['上一班的人', 0, '上-shang4'],
    ['桌子上', 1, '上-shang4'],
    ['吃面条', 1, '面条儿-mian4tiao2r5'],
    ['还应注意', 1, 'g-应'],
    ['我没去', 1, '没有-mei2you3'],
    ['张先生', 0, 'g-张'],
    ['张教练', 0, 'g-张'],
    ['他姓张', 2, 'g-张'],
    ['管理员老张', 3, 'g-张'],
    ['张家的做法', 0, 'g-张'],
    ['三张老师的照片', 1, '张-zhang1'],
    ['拍了张照片', 2, '张-zhang1'],
  ])('links %s at index %d to %s', (text, index, expectedId) => {
    expect(annotateText(text)[index]?.entry?.id).toBe(expectedId);
  });

  test('links a word above the level to its syllabus entry, not to the surname with its spelling', () => {
    expect(annotateText('一张票', 2)[1]?.entry?.id).toBe('张-zhang1');
  });

  test('takes the reading of the word that an example illustrates', () => {
    expect(annotateText('孩子长高了', 3, '长-zhang3')[1]?.syllables).toEqual(['zhǎng']);
  });
});

describe('errors', () => {
  test('asks for the reading of a word that has several', () => {
    expect(listErrors('我得走了')).toEqual([expect.stringContaining('state the reading of 得')]);
  });

  test.each([
    ['应', '应读者的要求'],
    ['看', '请看好孩子'],
    ['着', '别吓着孩子'],
  ])('asks for the reading of %s in %s, where its default is unsafe', (character, text) => {
    expect(listErrors(text)).toEqual([expect.stringContaining(`state the reading of ${character}`)]);
  });

  test('suggests a glossary line for an unknown word', () => {
    expect(listErrors('我去云南')).toEqual([expect.stringContaining('云南: [Yúnnán, <gloss>]')]);
  });

  test('rejects a reading that the character does not have', () => {
    expect(listErrors('很好{mǎ}')).toEqual(['{mǎ} is not a reading of 好']);
  });

  test('rejects a sense that the word does not have', () => {
    expect(listErrors('买花{7}')).toEqual([expect.stringContaining('花 has no sense 7')]);
  });

  test('asks for a boundary where a word overlaps another', () => {
    expect(listErrors('这是年轻人选的')).toEqual([expect.stringContaining('人选 overlaps 年轻人')]);
  });
});

describe('mixed text', () => {
  function encodeMixed(text: string, context: Segment[] = []): string {
    return encodeSegments(annotateMixed(text, { lexicon, level: 3 }, context));
  }

  test('takes a reading from the context', () => {
    expect(encodeMixed('得 means must', annotateText('我得{děi}走了'))).toBe('得~děi~得-dei3| means must');
  });

  test('leaves an uncertain word without pinyin', () => {
    expect(encodeMixed('Use 得')).toBe('Use |得');
  });

  test('keeps the separators of the encoding out of the tokens', () => {
    expect(encodeMixed('A | B ~ C')).toBe('A / B ～ C');
  });
});
