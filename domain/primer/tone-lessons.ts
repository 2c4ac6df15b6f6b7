import {
  createSpellingQuestion,
  createToneQuestion,
  createWord,
  type PrimerStep,
  type PrimerWord,
} from './primer-step';

export const TONE_STEPS: PrimerStep[] = [
  {
    kind: 'explanation',
    title: 'One syllable, four words',
    text: 'Pinyin spells Chinese sounds in Latin letters. The mark on the vowel draws the pitch of your voice, and the pitch changes the meaning.',
    examples: [
      { word: createWord('妈', 'mā', 'mom'), note: '1st: high and level, like holding a note' },
      { word: createWord('麻', 'má', 'hemp'), note: '2nd: rising, like a surprised “What?”' },
      { word: createWord('马', 'mǎ', 'horse'), note: '3rd: low and dipping, like a doubtful “Well…”' },
      { word: createWord('骂', 'mà', 'to scold'), note: '4th: falling, like a firm “No!”' },
    ],
  },
  createToneQuestion(createWord('书', 'shū', 'book')),
  createToneQuestion(createWord('爱', 'ài', 'to love')),
  createToneQuestion(createWord('茶', 'chá', 'tea')),
  createToneQuestion(createWord('水', 'shuǐ', 'water')),
  {
    kind: 'explanation',
    title: 'The neutral tone',
    text: 'A syllable without a mark is short and light, like the end of “sofa”. It leans on the syllable before it.',
    examples: [
      { word: createWord('妈妈', 'mā ma', 'mom'), note: 'High, then light' },
      { word: createWord('朋友', 'péng you', 'friend'), note: 'Rising, then light' },
      { word: createWord('谢谢', 'xiè xie', 'thank you'), note: 'Falling, then light' },
    ],
  },
  createToneQuestion(createWord('爸爸', 'bà ba', 'dad'), [
    [4, 4],
    [1, 5],
    [4, 5],
    [2, 4],
  ]),
  createToneQuestion(createWord('中国', 'zhōng guó', 'China'), [
    [1, 2],
    [1, 5],
    [4, 2],
    [2, 4],
  ]),
];

function createChangeQuestion(word: PrimerWord, spellings: string[], prompt: string, explanation: string): PrimerStep {
  return createSpellingQuestion(word, spellings, { prompt, explanation });
}

export const TONE_CHANGE_STEPS: PrimerStep[] = [
  {
    kind: 'explanation',
    title: 'Two 3rd tones in a row',
    text: 'The first one rises like a 2nd tone, though its spelling stays the same. Before any other tone, a 3rd tone just stays low.',
    examples: [
      { word: createWord('你好', 'nǐ hǎo', 'hello', 'ní hǎo'), note: 'Say ní hǎo' },
      { word: createWord('可以', 'kě yǐ', 'can', 'ké yǐ'), note: 'Say ké yǐ' },
      { word: createWord('老师', 'lǎo shī', 'teacher'), note: 'lǎo stays low and does not rise' },
    ],
  },
  createChangeQuestion(
    createWord('水果', 'shuǐ guǒ', 'fruit', 'shuí guǒ'),
    ['shuǐ guó', 'shuí guǒ', 'shuì guǒ'],
    'How do you say shuǐ + guǒ?',
    'Of two 3rd tones, the first one rises: shuí guǒ.',
  ),
  createChangeQuestion(
    createWord('手机', 'shǒu jī', 'cell phone'),
    ['shǒu jī', 'shóu jī', 'shǒu jí'],
    'How do you say shǒu + jī?',
    'There is only one 3rd tone here, so it stays low.',
  ),
  {
    kind: 'explanation',
    title: '不 before a 4th tone',
    text: '不 (bù, “not”) rises to bú before a 4th tone. Everywhere else it keeps falling.',
    examples: [
      { word: createWord('不是', 'bú shì', 'is not'), note: 'shì falls, so 不 rises' },
      { word: createWord('不忙', 'bù máng', 'not busy'), note: 'No change before a 2nd tone' },
    ],
  },
  createChangeQuestion(
    createWord('不去', 'bú qù', 'not go'),
    ['bù qù', 'bù qú', 'bú qù'],
    'How do you say 不 (bù) + qù?',
    'qù is a 4th tone, so 不 rises.',
  ),
  {
    kind: 'explanation',
    title: '一 adapts to what follows',
    text: '一 (yī, “one”) is yí before a 4th tone and yì before the other three. In counting and in “first” it stays yī.',
    examples: [
      { word: createWord('一样', 'yí yàng', 'the same'), note: 'Rises before a 4th tone' },
      { word: createWord('一起', 'yì qǐ', 'together'), note: 'Falls before a 3rd tone' },
      { word: createWord('第一', 'dì yī', 'first'), note: 'Stays level' },
    ],
  },
  createChangeQuestion(
    createWord('一半', 'yí bàn', 'half'),
    ['yī bàn', 'yí bàn', 'yì bàn'],
    'How do you say 一 (yī) + bàn?',
    'bàn is a 4th tone, so 一 rises.',
  ),
  createChangeQuestion(
    createWord('一年', 'yì nián', 'one year'),
    ['yī nián', 'yí nián', 'yì nián'],
    'How do you say 一 (yī) + nián?',
    'nián is a 2nd tone, so 一 falls.',
  ),
];
