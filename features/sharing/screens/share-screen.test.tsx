import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { NativeModules } from 'react-native';

import { launchSignedIn, launchWithGuest, openTab, press } from '@/dev/testing/app-driver';
import { createStat } from '@/dev/testing/fixtures';
import { signInWithoutServer } from '@/dev/testing/memory-account';
import { createTestServices } from '@/dev/testing/test-services';
import { profileSharingRequestSchema } from '@/domain/sharing/share-profile';

NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementation(
  (_handle: number, _options: unknown, callback: (pngBase64: string) => void) => callback('png'),
);

const MESSAGE = "I'm studying HSK 1 with Dengke: a 1-day streak and 30 XP so far.";
const LINK = 'https://share.example/p/slug';

async function openShareScreen({ isSignedIn = true, canShareImageWithLink = true } = {}) {
  const share = { canShareImageWithLink, shareImage: jest.fn(), shareText: jest.fn() };
  let shareSlug: string | null = null;
  const call = jest.fn(async (_name: string, input: unknown) => {
    const { isEnabled = shareSlug !== null } = profileSharingRequestSchema.parse(input);
    shareSlug = isEnabled ? 'slug' : null;
    return { shareSlug };
  });
  const guestServices = createTestServices({ share, functions: { call } });
  const services = isSignedIn ? await signInWithoutServer(guestServices) : guestServices;
  const { readUser } = services.remoteDatabase;
  services.remoteDatabase.readUser = async (uid) => {
    const user = await readUser(uid);
    return user && { ...user, shareSlug };
  };
  const launch = isSignedIn ? launchSignedIn : launchWithGuest;
  await launch({ dailyStats: [createStat('2027-01-10', { xp: 30 })] }, services);
  await openTab('Progress');
  await press('Share');
  return { ...share, call, setOnline: services.setOnline };
}

test('lets a guest share the card without a link', async () => {
  const { shareImage, call } = await openShareScreen({ isSignedIn: false });

  await press('Share card');

  await waitFor(() => expect(shareImage).toHaveBeenCalledWith('png', MESSAGE));
  expect(call).not.toHaveBeenCalled();
});

test('creates the link at the first share, not at the preview', async () => {
  const { shareImage, call } = await openShareScreen();
  expect(call).not.toHaveBeenCalled();

  await press('Share card');

  await waitFor(() => expect(shareImage).toHaveBeenCalledWith('png', `${MESSAGE} ${LINK}`));
});

test('prints the link on the card and shares it separately where the sheet takes only one', async () => {
  const { shareText } = await openShareScreen({ canShareImageWithLink: false });

  await press('Share link');

  expect(shareText).toHaveBeenCalledWith(`${MESSAGE} ${LINK}`);
  expect(screen.getByLabelText(/^Card: .*share\.example\/p\/slug$/)).toBeOnTheScreen();
});

test('turns the link off after a confirmation', async () => {
  const { call } = await openShareScreen({ canShareImageWithLink: false });
  await press('Share link');

  await press('Turn off link');
  await press('Turn off link');

  expect(call).toHaveBeenLastCalledWith('setProfileSharing', { isEnabled: false, timeZone: 'Europe/Berlin' });
  expect(screen.queryByText(LINK)).toBeNull();
});

test('shares the image alone while offline', async () => {
  const { shareImage, setOnline } = await openShareScreen();
  act(() => setOnline(false));

  await press('Share card');

  await waitFor(() => expect(shareImage).toHaveBeenCalledWith('png', MESSAGE));
});

test('shares nothing and says so when the link cannot be created', async () => {
  const { shareImage, call } = await openShareScreen();
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);
  call.mockRejectedValue(new Error('internal'));

  await press('Share card');

  expect(await screen.findByText(/^Couldn't create your link/)).toBeOnTheScreen();
  expect(shareImage).not.toHaveBeenCalled();
});

test('replaces a link failure with the offline notice', async () => {
  const { call, setOnline } = await openShareScreen();
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);
  call.mockRejectedValue(new Error('internal'));
  await press('Share card');
  await screen.findByText(/^Couldn't create your link/);

  act(() => setOnline(false));

  expect(screen.queryByText(/^Couldn't create your link/)).toBeNull();
});

test('keeps the last valid name on the card when the typed one is too long', async () => {
  await openShareScreen({ isSignedIn: false });

  for (const name of ['王小明', '王'.repeat(41)]) {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Your name on the card'), name));
  }

  expect(screen.getByLabelText(/^Card: 王小明, HSK 1, streak of 1 day, 30 XP/)).toBeOnTheScreen();
  expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
});
