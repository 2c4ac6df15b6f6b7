import type { ExamSection } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';

import { PART_TYPES, type PartType } from './part-types';

export type BlueprintPart = PartType & {
  id: string;
  /** Scored answers in one paper. */
  itemCount: number;
};

export type BlueprintSection = { section: ExamSection; timeLimitMinutes: number; parts: BlueprintPart[] };

type Blueprint = {
  level: ExamLevel;
  showsPinyin: boolean;
  audioPlayCount: number;
  hanziPerMinute: number;
  sections: BlueprintSection[];
};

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
