import { createSpellingQuestion, createWord, type PrimerStep, type PrimerWord } from './primer-step';

/** `clue` completes both "Which one …?" and a sentence about the word. */
function createSoundQuestion(word: PrimerWord, spellings: string[], clue: string): PrimerStep {
  return createSpellingQuestion(word, spellings, {
    prompt: `Which one ${clue}?`,
    listeningPrompt: 'Which one do you hear?',
    explanation: `It ${clue}.`,
  });
}

export const CONSONANT_STEPS: PrimerStep[] = [
  {
    kind: 'explanation',
    title: 'j, q and x',
    text: 'Spread your lips as in a smile, and rest the tip of your tongue behind your lower teeth.',
    examples: [
      { word: createWord('鸡', 'jī', 'chicken'), note: 'j is close to the start of “jeep”' },
      { word: createWord('七', 'qī', 'seven'), note: 'q is close to the start of “cheap”' },
      { word: createWord('西', 'xī', 'west'), note: 'x is close to the start of “sheep”' },
    ],
  },
  createSoundQuestion(createWord('钱', 'qián', 'money'), ['xián', 'qián', 'lián'], 'starts like “cheap”'),
  createSoundQuestion(createWord('小', 'xiǎo', 'small'), ['jiǎo', 'qiǎo', 'xiǎo'], 'starts like “sheep”'),
  {
    kind: 'explanation',
    title: 'zh, ch, sh and r',
    text: 'Now curl the tip of your tongue up and back. These sound darker than j, q and x.',
    examples: [
      { word: createWord('住', 'zhù', 'to live'), note: 'zh is close to the start of “jerk”' },
      { word: createWord('茶', 'chá', 'tea'), note: 'ch is close to the start of “church”' },
      { word: createWord('山', 'shān', 'mountain'), note: 'sh is close to the start of “shirt”' },
      { word: createWord('热', 'rè', 'hot'), note: 'r is between “run” and the s of “measure”' },
    ],
  },
  createSoundQuestion(createWord('猪', 'zhū', 'pig'), ['zhū', 'shū', 'chū'], 'starts like “jerk”'),
  {
    kind: 'explanation',
    title: 'z and c',
    text: 'Both are sounds that English has only at the end of a word. The letter c is never a k.',
    examples: [
      { word: createWord('早', 'zǎo', 'early'), note: 'z is like the end of “kids”' },
      { word: createWord('草', 'cǎo', 'grass'), note: 'c is like the end of “cats”, with a puff of air' },
    ],
  },
  createSoundQuestion(createWord('菜', 'cài', 'dish'), ['kài', 'cài', 'zài'], 'starts with the end of “cats”'),
  createSoundQuestion(createWord('坐', 'zuò', 'to sit'), ['zuò', 'cuò', 'shuò'], 'starts with the end of “kids”'),
];

export const VOWEL_STEPS: PrimerStep[] = [
  {
    kind: 'explanation',
    title: 'ü, and the hidden ü',
    text: 'Say “ee” and round your lips without moving your tongue. After j, q, x and y, the letter u is always this sound.',
    examples: [
      { word: createWord('绿色', 'lǜ sè', 'green'), note: 'ü is “ee” with rounded lips' },
      { word: createWord('去', 'qù', 'to go'), note: 'Also ü: the dots are left out after q' },
      { word: createWord('路', 'lù', 'road'), note: 'Plain u is like “oo” in “food”' },
    ],
  },
  createSoundQuestion(createWord('鱼', 'yú', 'fish'), ['wú', 'yí', 'yú'], 'has “ee” with rounded lips'),
  {
    kind: 'explanation',
    title: 'e, and the buzzing i',
    text: 'A lone e is never “ee”. The letter i usually is, but after z, c, s, zh, ch, sh and r it only holds the consonant.',
    examples: [
      { word: createWord('饿', 'è', 'hungry'), note: 'e is close to “uh”, far back in the mouth' },
      { word: createWord('四', 'sì', 'four'), note: 'A held buzz, not “see”' },
      { word: createWord('十', 'shí', 'ten'), note: 'Close to “shirt” without the t' },
    ],
  },
  createSoundQuestion(createWord('吃', 'chī', 'to eat'), ['chī', 'qī', 'chū'], 'sounds like “chirp” without the p'),
  {
    kind: 'explanation',
    title: 'ian, iu and ui',
    text: 'These three spellings hide a vowel that you would not guess.',
    examples: [
      { word: createWord('天', 'tiān', 'day'), note: 'ian is like “yen”' },
      { word: createWord('九', 'jiǔ', 'nine'), note: 'iu is like “yo”' },
      { word: createWord('贵', 'guì', 'expensive'), note: 'ui is like “way”' },
    ],
  },
  createSoundQuestion(createWord('对', 'duì', 'correct'), ['dù', 'duì', 'duò'], 'rhymes with “way”'),
  createSoundQuestion(createWord('牛', 'niú', 'cow'), ['nú', 'nián', 'niú'], 'rhymes with “yo”'),
];
