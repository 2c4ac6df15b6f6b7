import { omit } from 'es-toolkit';

import type { Edits, Learner } from '@/domain/learner/learner';

/** An empty `text` removes the draft. */
export function saveDraft({ drafts }: Learner, exerciseId: string, text: string): Edits {
  if (text !== '') {
    return { documents: { drafts: { ...drafts, [exerciseId]: text } } };
  }
  return exerciseId in drafts ? { documents: { drafts: omit(drafts, [exerciseId]) } } : {};
}
