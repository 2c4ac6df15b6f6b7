import { withTimeout } from 'es-toolkit';

import { profileSharingReplySchema, type ProfileSharingRequest } from '@/domain/sharing/share-profile';
import type { FunctionsService } from '@/services/functions';

const CALL_TIMEOUT_MS = 20_000;

/** Resolves to the slug, or to null when the link is off. The server counts the streak in the time zone sent here. */
export async function setProfileSharing(functions: FunctionsService, isEnabled?: boolean): Promise<string | null> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  // A callable encodes an undefined field as null, which the request schema rejects.
  const request: ProfileSharingRequest = isEnabled === undefined ? { timeZone } : { isEnabled, timeZone };
  const reply = await withTimeout(() => functions.call('setProfileSharing', request), CALL_TIMEOUT_MS);
  return profileSharingReplySchema.parse(reply).shareSlug;
}
