import { use, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ColorSchemeContext } from '@/components/theme/theme';
import { Banner } from '@/components/ui/banner';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/constants/theme';
import { formatLevel } from '@/domain/content/level';
import type { AccountNotice } from '@/stores/account/account-store';
import { useSettings } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

const CONFIRMATION_DURATION_MS = 4_000;
const TAB_BAR_CLEARANCE = 70;
const WELCOME_LOGO_CLEARANCE = 84;

/** A confirmation of the learner's own action leaves by itself; any other notice waits to be read. */
const NOTICES: Record<AccountNotice, { message: string; isConfirmation: boolean }> = {
  'signed-in': { message: "You're signed in.", isConfirmation: true },
  'signed-out': { message: "You're signed out.", isConfirmation: true },
  reset: { message: 'Your progress was reset.', isConfirmation: true },
  'reset-elsewhere': {
    message: 'Your progress was reset on another device, so it was cleared here too.',
    isConfirmation: false,
  },
  expired: {
    message: 'Your sign-in has ended. Sign in again to get back to your progress and send any waiting answers.',
    isConfirmation: false,
  },
  erased: { message: 'Your account has been deleted. You can keep studying as a guest.', isConfirmation: false },
};

/** Says why the learner or their progress just changed. It floats, because iOS drops a modal that opens as one closes. */
export function AccountNoticeBanner() {
  const { accountStore } = useStores();
  const notice = useStore(accountStore, (state) => (state.notice ? NOTICES[state.notice] : undefined));
  const { theme, isOnboarded, currentLevel } = useSettings();
  const systemColorScheme = use(ColorSchemeContext);
  const insets = useSafeAreaInsets();
  // An existing account's level replaces the guest's.
  const levelText =
    notice === NOTICES['signed-in'] && isOnboarded ? ` Your level is ${formatLevel(currentLevel)}.` : '';
  const message = notice && notice.message + levelText;
  useAnnouncement(message);

  useEffect(() => {
    const timer = notice?.isConfirmation ? setTimeout(accountStore.dismissNotice, CONFIRMATION_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [notice, accountStore]);

  if (!notice || !message) {
    return null;
  }
  // It covers neither Home's streak and XP nor the logo and buttons of the welcome screen.
  const position = isOnboarded
    ? { bottom: insets.bottom + TAB_BAR_CLEARANCE }
    : { top: insets.top + WELCOME_LOGO_CLEARANCE };
  return (
    <ColorSchemeContext value={theme === 'system' ? systemColorScheme : theme}>
      <View
        className="absolute w-full self-center"
        style={{ ...position, maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: PAGE_MARGIN }}
      >
        <Banner
          message={message}
          icon={notice.isConfirmation ? 'checkmark-circle' : 'information-circle'}
          tone={notice.isConfirmation ? 'success' : 'reward'}
          action={{ label: 'OK', onPress: accountStore.dismissNotice }}
        />
      </View>
    </ColorSchemeContext>
  );
}
