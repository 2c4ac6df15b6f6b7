import { noop } from 'es-toolkit';

import type { PlayCounts } from '@/domain/audio/play-counts';
import type { Exercise } from '@/domain/content/exercise';
import type { ItemResponse } from '@/domain/scoring/response';

import type { AudioFailure } from './use-audio-failure';

export type ListeningControls = Partial<AudioFailure> & {
  playCounts: PlayCounts;
  /** The learner said that they cannot listen, so no clip starts by itself. */
  isSkipped?: boolean;
  onPlayed: (clipIndex: number) => void;
  onSkip: () => void;
};

/** A revealed exercise has no play limit and cannot be skipped. */
export const UNLIMITED_LISTENING: ListeningControls = { playCounts: {}, onPlayed: noop, onSkip: noop };

/** The caller owns the response, so a session, a mock and the placement test share every renderer. */
export type ExerciseProps<Kind extends Exercise = Exercise> = {
  exercise: Kind;
  response: ItemResponse;
  onChange: (response: ItemResponse) => void;
  /** Locks the response, marks it and turns lookup on. */
  isRevealed: boolean;
  showsPinyin: boolean;
  /** The number that a mock's answer sheet gives the first question of a set. Defaults to 1. */
  firstQuestionNumber?: number;
  listening: ListeningControls;
};
