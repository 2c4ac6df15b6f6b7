import { mergeWith } from 'es-toolkit';

import type { LearnerDocuments } from '@/domain/learner/documents';

type MergedDocuments = Pick<LearnerDocuments, 'drafts' | 'abandonedSittingCounts' | 'mockSitting' | 'session'>;

/** Returns the account's documents after a guest's have joined them. Applying it twice changes nothing more. */
export function mergeGuestDocuments(account: MergedDocuments, guest: MergedDocuments): MergedDocuments {
  return {
    drafts: mergeWith({ ...account.drafts }, guest.drafts, joinDrafts),
    abandonedSittingCounts: mergeWith(
      { ...account.abandonedSittingCounts },
      guest.abandonedSittingCounts,
      (accountCount: number | undefined, guestCount: number) => Math.max(accountCount ?? 0, guestCount),
    ),
    mockSitting: guest.mockSitting ?? account.mockSitting,
    session: guest.session ?? account.session,
  };
}

function joinDrafts(accountText: string | undefined, guestText: string): string {
  if (accountText === undefined || guestText.includes(accountText)) {
    return guestText;
  }
  return accountText.includes(guestText) ? accountText : `${accountText}\n\n${guestText}`;
}
