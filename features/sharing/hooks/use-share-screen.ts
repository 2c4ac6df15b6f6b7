import { useRef, useState } from 'react';
import type Svg from 'react-native-svg';

import { toLocalDate } from '@/domain/calendar/local-date';
import { formatLevel } from '@/domain/content/level';
import { buildShareProfile, type ShareProfile } from '@/domain/sharing/share-profile';
import { formatNumber } from '@/domain/text/format';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/stores/hooks/use-is-online';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

import { captureCard } from '../capture-card';
import { setProfileSharing } from '../set-profile-sharing';

const FAILURE_MESSAGES = {
  createLink: "Couldn't create your link. Try again, or share the image only.",
  revokeLink: "Couldn't turn off your link, so it still works. Check your connection and try again.",
  share: "Couldn't open the share sheet. Try again.",
};

type Action = 'share' | 'shareImage' | 'shareLink' | 'revokeLink';
type Status = { kind: 'idle' } | { kind: 'busy'; action: Action } | { kind: 'failed'; message: string };

export type ShareScreenState = ReturnType<typeof useShareScreen>;

export function useShareScreen() {
  const { share, functions, sharePageUrl } = useServices();
  const { learnerStore, modalStore, syncStore } = useStores();
  const learner = useScreenLearner();
  const isOnline = useIsOnline();
  const cardRef = useRef<Svg>(null);
  const [status, setStatus] = useState<Status>({ kind: 'idle' });
  const profile = buildShareProfile(learner.settings, learner.dailyStats.getAll(), toLocalDate(useNow()));
  const toLink = (slug: string | null) => (slug === null ? undefined : `${sharePageUrl}/${slug}`);
  const link = toLink(learner.account.shareSlug);
  const isSignedIn = learnerStore.accountId !== null;
  const canShareLink = link !== undefined || (isSignedIn && isOnline);
  // The offline notice replaces this failure, whose advice no longer applies.
  const isFailureObsolete = status.kind === 'failed' && status.message === FAILURE_MESSAGES.createLink && !canShareLink;

  async function setLinkEnabled(isEnabled: boolean): Promise<string | undefined> {
    const shareSlug = await setProfileSharing(functions, isEnabled);
    learnerStore.edit({ documents: { account: { ...learnerStore.getState().learner.account, shareSlug } } });
    // The page shows what the server has, so unsent progress and a new name go up now.
    void syncStore.requestSync();
    return toLink(shareSlug);
  }

  async function runAction(action: Action): Promise<void> {
    if (status.kind === 'busy') {
      return;
    }
    setStatus({ kind: 'busy', action });
    let failureMessage = action === 'revokeLink' ? FAILURE_MESSAGES.revokeLink : FAILURE_MESSAGES.createLink;
    try {
      if (action === 'revokeLink') {
        await setLinkEnabled(false);
      } else {
        const needsNewLink = action !== 'shareImage' && canShareLink && link === undefined;
        const message = createMessage(profile, needsNewLink ? await setLinkEnabled(true) : link);
        failureMessage = FAILURE_MESSAGES.share;
        await (action === 'shareLink'
          ? share.shareText(message)
          : share.shareImage(await captureCard(cardRef), message));
      }
      setStatus({ kind: 'idle' });
    } catch (error) {
      console.warn(`Sharing action "${action}" failed`, error);
      setStatus({ kind: 'failed', message: failureMessage });
    }
  }

  return {
    cardRef,
    profile,
    link,
    status,
    errorMessage: status.kind === 'failed' && !isFailureObsolete ? status.message : undefined,
    isSignedIn,
    canShareLink,
    canShareImageWithLink: share.canShareImageWithLink,
    displayName: learner.settings.displayName,
    runAction,
    changeName: (displayName: string) => learnerStore.changeSettings({ displayName }),
    openSignIn: () => modalStore.open({ name: 'sign-in' }),
  };
}

function createMessage({ level, streak, xp }: ShareProfile, link: string | undefined): string {
  const streakText = streak > 0 ? `a ${streak}-day streak and ` : '';
  const text = `I'm studying ${formatLevel(level)} with Dengke: ${streakText}${formatNumber(xp)} XP so far.`;
  return link ? `${text} ${link}` : text;
}
