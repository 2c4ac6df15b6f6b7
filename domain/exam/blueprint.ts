import type { ExamSection, Exercise } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';

export type BlueprintPart = {
  id: string;
  /** Scored answers in one paper. */
  itemCount: number;
  interaction: Exercise['interaction'];
  title: string;
  task: string;
  tip: string;
};

export type BlueprintSection = { section: ExamSection; timeLimitMinutes: number; parts: BlueprintPart[] };

export type Blueprint = {
  level: ExamLevel;
  showsPinyin: boolean;
  audioPlayCount: number;
  hanziPerMinute: number;
  sections: BlueprintSection[];
};

const PART_TYPES = {
  pictureChoice: {
    interaction: 'choice',
    title: 'Pick the picture',
    task: 'Listen, then choose the picture',
    tip: 'Name each picture in Chinese before the audio starts.',
  },
  spokenReply: {
    interaction: 'choice',
    title: 'Pick the reply',
    task: 'Listen, then choose the reply',
    tip: 'Catch the question word: 谁, 哪儿, 几 and 什么 each need a different answer.',
  },
  dialoguePictures: {
    interaction: 'matching',
    title: 'Dialogues and pictures',
    task: 'Listen, then match each dialogue to a picture',
    tip: 'One noun or verb usually decides it. Match the clear ones first.',
  },
  spokenSentence: {
    interaction: 'choice',
    title: 'Sentence and question',
    task: 'Listen, then answer the question',
    tip: 'Read the options first: they show whether to listen for a time, a place or a person.',
  },
  dialogue: {
    interaction: 'choice',
    title: 'Dialogues',
    task: 'Listen to the dialogue, then answer',
    tip: 'Keep track of who says what. The question often asks about only 男的 or 女的.',
  },
  monologue: {
    interaction: 'choice',
    title: 'Short talks',
    task: 'Listen to the speaker, then answer',
    tip: 'The point often follows 但是, 其实 or 所以.',
  },
  spokenPassage: {
    interaction: 'choice',
    title: 'Spoken passages',
    task: 'Listen to the passage, then answer',
    tip: 'Questions tend to follow the order of the passage, so follow the options as you listen.',
  },
  trueStatement: {
    interaction: 'choice',
    title: 'True statement',
    task: 'Listen, then choose the statement that agrees',
    tip: 'Expect a paraphrase. Be wary of options with 都, 只 or 一定.',
  },
  interview: {
    interaction: 'choice',
    title: 'Interviews',
    task: 'Listen to the interview, then answer',
    tip: "Each of the host's questions opens a topic, and the guest's first sentence often sums it up.",
  },
  sentencePictures: {
    interaction: 'matching',
    title: 'Sentences and pictures',
    task: 'Match each sentence to a picture',
    tip: 'Find the word that can be drawn: a thing, a place or an action.',
  },
  writtenReply: {
    interaction: 'matching',
    title: 'Match the reply',
    task: 'Match each sentence to its reply',
    tip: 'Look at the question word, then find the reply that fills its place.',
  },
  sentencePairs: {
    interaction: 'matching',
    title: 'Sentence pairs',
    task: 'Match the sentences that belong together',
    tip: 'Follow the links: 他, 它, 那儿 and 这个 point to something in the other sentence.',
  },
  wordBank: {
    interaction: 'matching',
    title: 'Fill the blank',
    task: 'Choose the word for each blank',
    tip: 'Decide whether the blank needs a noun, a verb or an adjective before you look at the words.',
  },
  shortText: {
    interaction: 'choice',
    title: 'Short texts',
    task: 'Read, then answer',
    tip: 'Read the question first, then find the words that answer it.',
  },
  longText: {
    interaction: 'choice',
    title: 'Long passages',
    task: 'Read the passage, then answer',
    tip: 'Find the paragraph for each question. The right option usually says it in other words.',
  },
  clauseInsertion: {
    interaction: 'matching',
    title: 'Insert the clauses',
    task: 'Choose the clause for each blank',
    tip: 'Read both sides of the blank, and check the subject and paired words such as 不仅…还.',
  },
  cloze: {
    interaction: 'choice',
    title: 'Passage blanks',
    task: 'Choose what fits each blank',
    tip: 'When options are close in meaning, the words next to the blank decide.',
  },
  paragraphOrder: {
    interaction: 'paragraph-order',
    title: 'Order the paragraphs',
    task: 'Put the paragraphs in order',
    tip: 'The opening paragraph refers to nothing earlier. Then follow pronouns and time words.',
  },
  missingComponent: {
    interaction: 'matching',
    title: 'Missing component',
    task: 'Choose the missing part of each character',
    tip: 'The missing part often shows the meaning: 氵 for water, 讠 for speech, 饣 for food.',
  },
  missingCharacter: {
    interaction: 'character',
    title: 'Write the character',
    task: 'Write the missing character',
    tip: 'Many characters share a sound, so work out the whole word first.',
  },
  pictureSentence: {
    interaction: 'composition',
    title: 'Picture sentence',
    task: 'Write a sentence about the picture, using the word',
    tip: 'Say who does what, and add when or where. A plain, correct sentence scores best.',
  },
  shortEssay: {
    interaction: 'composition',
    title: 'Short text',
    task: 'Write a short text on the topic',
    tip: 'Answer in the first sentence, give two reasons or an example, then close.',
  },
  pictureStory: {
    interaction: 'composition',
    title: 'Picture story',
    task: 'Write the story that the pictures tell',
    tip: 'Give each picture a sentence or two, linked by 一天, 后来 and 最后.',
  },
  essay: {
    interaction: 'composition',
    title: 'Essay',
    task: 'Write an essay on the topic',
    tip: 'State your view, support it with examples, and leave time to check your characters.',
  },
  practicalText: {
    interaction: 'composition',
    title: 'Practical writing',
    task: 'Write a text that covers every point',
    tip: 'Give each listed point its own sentence, and match the tone to the reader.',
  },
} satisfies Record<string, Omit<BlueprintPart, 'id' | 'itemCount'>>;

const BLUEPRINTS: Record<ExamLevel, Blueprint> = {
  1: {
    level: 1,
    showsPinyin: true,
    audioPlayCount: 2,
    hanziPerMinute: 146,
    sections: [
      {
        section: 'listening',
        timeLimitMinutes: 12,
        parts: [
          { id: 'L1', itemCount: 5, ...PART_TYPES.pictureChoice },
          { id: 'L2', itemCount: 5, ...PART_TYPES.spokenReply },
          { id: 'L3', itemCount: 5, ...PART_TYPES.dialoguePictures },
          { id: 'L4', itemCount: 5, ...PART_TYPES.spokenSentence },
        ],
      },
      {
        section: 'reading',
        timeLimitMinutes: 20,
        parts: [
          { id: 'R1', itemCount: 5, ...PART_TYPES.sentencePictures },
          { id: 'R2', itemCount: 5, ...PART_TYPES.writtenReply },
          { id: 'R3', itemCount: 5, ...PART_TYPES.wordBank },
          { id: 'R4', itemCount: 5, ...PART_TYPES.shortText },
        ],
      },
    ],
  },
  2: {
    level: 2,
    showsPinyin: true,
    audioPlayCount: 2,
    hanziPerMinute: 174,
    sections: [
      {
        section: 'listening',
        timeLimitMinutes: 17,
        parts: [
          { id: 'L1', itemCount: 5, ...PART_TYPES.pictureChoice },
          { id: 'L2', itemCount: 10, ...PART_TYPES.dialoguePictures },
          { id: 'L3', itemCount: 10, ...PART_TYPES.dialogue },
        ],
      },
      {
        section: 'reading',
        timeLimitMinutes: 25,
        parts: [
          { id: 'R1', itemCount: 5, ...PART_TYPES.sentencePictures },
          { id: 'R2', itemCount: 5, ...PART_TYPES.wordBank },
          { id: 'R3', itemCount: 10, ...PART_TYPES.sentencePairs },
          { id: 'R4', itemCount: 5, ...PART_TYPES.shortText },
        ],
      },
      {
        section: 'writing',
        timeLimitMinutes: 10,
        parts: [
          { id: 'W1', itemCount: 5, ...PART_TYPES.missingComponent },
          { id: 'W2', itemCount: 5, ...PART_TYPES.missingCharacter },
        ],
      },
    ],
  },
  3: {
    level: 3,
    showsPinyin: false,
    audioPlayCount: 2,
    hanziPerMinute: 198,
    sections: [
      {
        section: 'listening',
        timeLimitMinutes: 23,
        parts: [
          { id: 'L1', itemCount: 10, ...PART_TYPES.dialoguePictures },
          { id: 'L2', itemCount: 10, ...PART_TYPES.dialogue },
          { id: 'L3', itemCount: 10, ...PART_TYPES.monologue },
        ],
      },
      {
        section: 'reading',
        timeLimitMinutes: 30,
        parts: [
          { id: 'R1', itemCount: 10, ...PART_TYPES.sentencePairs },
          { id: 'R2', itemCount: 10, ...PART_TYPES.wordBank },
          { id: 'R3', itemCount: 10, ...PART_TYPES.shortText },
        ],
      },
      {
        section: 'writing',
        timeLimitMinutes: 20,
        parts: [
          { id: 'W1', itemCount: 5, ...PART_TYPES.missingCharacter },
          { id: 'W2', itemCount: 5, ...PART_TYPES.pictureSentence },
        ],
      },
    ],
  },
  4: {
    level: 4,
    showsPinyin: false,
    audioPlayCount: 1,
    hanziPerMinute: 220,
    sections: [
      {
        section: 'listening',
        timeLimitMinutes: 20,
        parts: [
          { id: 'L1', itemCount: 14, ...PART_TYPES.dialogue },
          { id: 'L2', itemCount: 18, ...PART_TYPES.monologue },
        ],
      },
      {
        section: 'reading',
        timeLimitMinutes: 30,
        parts: [
          { id: 'R1', itemCount: 10, ...PART_TYPES.wordBank },
          { id: 'R2', itemCount: 15, ...PART_TYPES.shortText },
          { id: 'R3', itemCount: 7, ...PART_TYPES.clauseInsertion },
        ],
      },
      {
        section: 'writing',
        timeLimitMinutes: 25,
        parts: [
          { id: 'W1', itemCount: 5, ...PART_TYPES.pictureSentence },
          { id: 'W2', itemCount: 1, ...PART_TYPES.shortEssay },
        ],
      },
    ],
  },
  5: {
    level: 5,
    showsPinyin: false,
    audioPlayCount: 1,
    hanziPerMinute: 243,
    sections: [
      {
        section: 'listening',
        timeLimitMinutes: 25,
        parts: [
          { id: 'L1', itemCount: 19, ...PART_TYPES.dialogue },
          { id: 'L2', itemCount: 16, ...PART_TYPES.spokenPassage },
        ],
      },
      {
        section: 'reading',
        timeLimitMinutes: 35,
        parts: [
          { id: 'R1', itemCount: 10, ...PART_TYPES.cloze },
          { id: 'R2', itemCount: 10, ...PART_TYPES.paragraphOrder },
          { id: 'R3', itemCount: 15, ...PART_TYPES.longText },
        ],
      },
      {
        section: 'writing',
        timeLimitMinutes: 40,
        parts: [
          { id: 'W1', itemCount: 1, ...PART_TYPES.pictureStory },
          { id: 'W2', itemCount: 1, ...PART_TYPES.essay },
        ],
      },
    ],
  },
  6: {
    level: 6,
    showsPinyin: false,
    audioPlayCount: 1,
    hanziPerMinute: 245,
    sections: [
      {
        section: 'listening',
        timeLimitMinutes: 30,
        parts: [
          { id: 'L1', itemCount: 8, ...PART_TYPES.trueStatement },
          { id: 'L2', itemCount: 20, ...PART_TYPES.spokenPassage },
          { id: 'L3', itemCount: 12, ...PART_TYPES.interview },
        ],
      },
      {
        section: 'reading',
        timeLimitMinutes: 40,
        parts: [
          { id: 'R1', itemCount: 10, ...PART_TYPES.cloze },
          { id: 'R2', itemCount: 10, ...PART_TYPES.clauseInsertion },
          { id: 'R3', itemCount: 20, ...PART_TYPES.longText },
        ],
      },
      {
        section: 'writing',
        timeLimitMinutes: 45,
        parts: [
          { id: 'W1', itemCount: 1, ...PART_TYPES.practicalText },
          { id: 'W2', itemCount: 1, ...PART_TYPES.essay },
        ],
      },
    ],
  },
};

export function getBlueprint(level: ExamLevel): Blueprint {
  return BLUEPRINTS[level];
}
