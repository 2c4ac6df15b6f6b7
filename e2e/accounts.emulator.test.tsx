import { act, fireEvent, screen } from '@testing-library/react-native';

import { readEmailedLink } from '@/dev/stand-ins/emulator-clients';
import { launchWithAccount } from '@/dev/testing/account-driver';
import { launchApp, launchWithGuest, openTab, press, readStoredLearner } from '@/dev/testing/app-driver';
import {
  createAccount,
  createPhone,
  createUniqueEmail,
  EMULATOR_HOST,
  TEST_PASSWORD,
} from '@/dev/testing/emulator-phone';
import { content, createCard, createStat } from '@/dev/testing/fixtures';

const PROGRESS = {
  dailyStats: ['2027-01-08', '2027-01-09', '2027-01-10'].map((date) => createStat(date, { xp: 20 })),
  cards: content
    .getWordIds(1)
    .slice(0, 4)
    .map((id) => createCard({ id, state: 'review', intervalDays: 30 })),
};

async function signInWithPassword(email: string, password: string): Promise<void> {
  await press(/^Sign in/);
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}

test('acceptance 10: deleting the account shows its date, and "Keep my account" removes the notice', async () => {
  const { services, uid } = await launchWithAccount();
  await openTab('Settings');

  await press('Delete account');
  await press('Delete account');
  expect(await screen.findByText(/Your account will be deleted on \d+ \w+ \d{4}\./)).toBeOnTheScreen();
  await press('Keep my account');

  await screen.findByText('Delete account');
  expect(screen.queryByText(/will be deleted on/)).toBeNull();
  expect((await services.remoteDatabase.readUser(uid))?.deletionRequestedAt).toBeNull();
});

test('acceptance 11: a reset clears streak, XP and mastery, and the learner stays signed in', async () => {
  const { services, uid, email } = await launchWithAccount(PROGRESS);
  expect(await screen.findByLabelText('Total: 60 XP')).toBeOnTheScreen();
  await openTab('Settings');

  await press(/^Reset my progress instead/);
  await press('Reset progress');

  expect(await screen.findByLabelText('Total: 0 XP')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
  expect((await readStoredLearner(services, uid)).cards.getAll()).toEqual([]);
  await openTab('Settings');
  expect(await screen.findByText(email)).toBeOnTheScreen();
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('acceptance 12: a second phone shows the same streak and due cards', async () => {
  const { email } = await createAccount(PROGRESS);
  await launchApp(createPhone());

  await signInWithPassword(`  ${email.toUpperCase()} `, TEST_PASSWORD);

  expect(await screen.findByLabelText('Streak: 3 days')).toBeOnTheScreen();
  expect(await screen.findByText(/^4 reviews/)).toBeOnTheScreen();
});

test('a wrong password gives a plain message', async () => {
  const { email } = await createAccount();
  await launchApp(createPhone());

  await signInWithPassword(email, 'wrong-password');

  expect(await screen.findByText(/email and password don't match/)).toBeOnTheScreen();
});

test('an opened email link signs the guest in with their progress, and signing out leaves a clean guest', async () => {
  const email = createUniqueEmail();
  const subscribeToLinks = jest.fn((_listener: (url: string) => void) => () => {});
  await launchWithGuest(PROGRESS, createPhone({ subscribeToLinks }));
  await openTab('Settings');
  await press(/^Sign in/);
  await press('Email me a link instead');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await press('Send link');
  await screen.findByText('Check your email');
  await press('Back');
  await press('Close');

  const link = await readEmailedLink(EMULATOR_HOST, email);
  await act(async () => subscribeToLinks.mock.lastCall?.[0](link));

  expect(await screen.findByText(/You're signed in/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Total: 60 XP')).toBeOnTheScreen();
  await openTab('Settings');
  await screen.findByText('Synced');
  await press('Sign out');
  await press('Sign out');
  expect(await screen.findByText('Be ready for your HSK exam.')).toBeOnTheScreen();
});
