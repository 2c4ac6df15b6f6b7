import { mergeWith, unionBy } from 'es-toolkit';

import type { LearnerDocuments } from '@/domain/learner/documents';
import type { Learner } from '@/domain/learner/learner';

/**
 * Returns the account's documents after a guest's have joined them. Applying it twice changes nothing more. It must
 * be applied before the guest's milestones are copied, which `account` would otherwise seem to have celebrated.
 */
export function mergeGuestDocuments(account: Learner, guest: Learner): Partial<LearnerDocuments> {
  const pendingMilestones = unionBy(account.uncelebratedMilestones, guest.uncelebratedMilestones, ({ id }) => id);
  return {
    drafts: mergeWith({ ...account.drafts }, guest.drafts, joinDrafts),
    abandonedSittingCounts: mergeWith(
      { ...account.abandonedSittingCounts },
      guest.abandonedSittingCounts,
      (accountCount: number | undefined, guestCount: number) => Math.max(accountCount ?? 0, guestCount),
    ),
    mockSitting: guest.mockSitting ?? account.mockSitting,
    session: guest.session ?? account.session,
    uncelebratedMilestones: pendingMilestones.filter(
      ({ id }) => !isCelebrated(account, id) && !isCelebrated(guest, id),
    ),
  };
}

function isCelebrated({ milestones, uncelebratedMilestones }: Learner, milestoneId: string): boolean {
  return milestones.has(milestoneId) && !uncelebratedMilestones.some(({ id }) => id === milestoneId);
}

function joinDrafts(accountText: string | undefined, guestText: string): string {
  if (accountText === undefined || guestText.includes(accountText)) {
    return guestText;
  }
  return accountText.includes(guestText) ? accountText : `${accountText}\n\n${guestText}`;
}
