import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { launchApp, launchWithGuest, openTab, press } from '@/dev/testing/app-driver';
import { createStat } from '@/dev/testing/fixtures';
import { MEMORY_USER, signInWithoutServer } from '@/dev/testing/memory-account';
import { createTestServices, type TestServices } from '@/dev/testing/test-services';
import { openLearnerStore } from '@/stores/learner-store';

async function submitSignIn(services: TestServices, email: string): Promise<void> {
  await launchApp(services);
  await submitPassword(email);
}

async function submitPassword(email: string): Promise<void> {
  await press(/^Sign in/);
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct-horse');
  await press('Sign in');
}

async function openSettingsSignedIn(services: TestServices): Promise<void> {
  const learnerStore = await openLearnerStore(services, MEMORY_USER.uid);
  learnerStore.changeSettings({ isOnboarded: true });
  await learnerStore.close();
  await launchApp(services);
  await openTab('Settings');
}

async function saveDisplayName(name: string): Promise<void> {
  await openSettingsSignedIn(await signInWithoutServer(createTestServices()));
  await press(/^Your account/);
  await press(/^Display name/);
  fireEvent.changeText(screen.getByLabelText('The name that friends see'), name);
  await press('Save');
}

test('shows the error of a malformed email beside its field', async () => {
  await submitSignIn(createTestServices(), 'mei@');

  expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
});

test('moves the focus to the first invalid field', async () => {
  const focus = jest.spyOn(TextInput.prototype, 'focus');

  await submitSignIn(createTestServices(), 'mei@');

  expect(focus.mock.contexts.at(-1)).toHaveProperty('props.aria-label', 'Email');
});

test("clears a field's error when its text changes", async () => {
  await submitSignIn(createTestServices(), 'mei@');

  fireEvent.changeText(screen.getByLabelText('Email'), 'mei@example.com');

  expect(screen.queryByText('Enter an email address like name@example.com.')).toBeNull();
});

test('an outage gives a plain message, and guest use continues', async () => {
  await submitSignIn(createTestServices(), 'mei@example.com');

  expect(await screen.findByText(/couldn't reach the sign-in service/)).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByRole('button', { name: 'Choose level' })).toBeEnabled();
});

test('a slow sign-in shows a spinner', async () => {
  const services = createTestServices();
  services.auth.signIn = () => new Promise(() => {});

  await submitSignIn(services, 'mei@example.com');

  expect(screen.getByRole('button', { name: 'Sign in', busy: true })).toBeOnTheScreen();
});

test.each([
  ['with progress', [createStat('2027-01-10', { xp: 20 })], "I'm new here"],
  ['without progress', [], 'I have an account'],
])('a guest %s starts on the likelier form', async (_description, dailyStats, expectedOption) => {
  await launchWithGuest({ dailyStats });
  await openTab('Settings');

  await press(/^Sign in/);

  expect(screen.getByRole('radio', { name: expectedOption })).toBeChecked();
});

test("names the account's level, which replaces the guest's", async () => {
  const services = createTestServices({ functions: { call: async () => ({ progressEpoch: 0 }) } });
  const { remoteDatabase } = await signInWithoutServer(createTestServices());
  const user = await remoteDatabase.readUser(MEMORY_USER.uid);
  services.remoteDatabase = {
    ...remoteDatabase,
    readUser: async () => user && { ...user, isOnboarded: true, currentLevel: 2 },
  };
  services.auth.signIn = async () => MEMORY_USER;
  await launchWithGuest({ settings: { currentLevel: 4 } }, services);
  await openTab('Settings');

  await submitPassword('mei@example.com');

  expect(await screen.findByText("You're signed in. Your level is HSK 2.")).toBeOnTheScreen();
});

test('a guest resets their progress without a network', async () => {
  const services = await launchWithGuest({ dailyStats: [createStat('2027-01-10', { xp: 20 })] });
  act(() => services.setOnline(false));
  await openTab('Settings');

  await press(/^Reset my progress/);
  await press('Reset progress');

  expect(await screen.findByLabelText('Total: 0 XP')).toBeOnTheScreen();
});

test('a reset removes the study plan', async () => {
  const studyPlan = { examDate: '2027-03-20', level: 1, acceptedOn: '2027-01-10', remainingWordCount: 300 } as const;
  await launchWithGuest({ settings: { studyPlan } });
  await openTab('Settings');

  await press(/^Reset my progress/);
  await press('Reset progress');

  expect(await screen.findByRole('button', { name: /^Taking the exam\?/ })).toBeOnTheScreen();
});

test('a failed sync offers Retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await signInWithoutServer(createTestServices());
  const readUser = jest.spyOn(services.remoteDatabase, 'readUser').mockRejectedValue(new Error('Outage'));
  await openSettingsSignedIn(services);
  await screen.findByText('Sync failed');

  readUser.mockRestore();
  await press('Retry');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

describe('offline', () => {
  async function openSheetOffline(rowName: string | RegExp): Promise<TestServices> {
    const services = await signInWithoutServer(createTestServices());
    services.setOnline(false);
    await openSettingsSignedIn(services);
    await press(rowName);
    return services;
  }

  test('deleting the account says that it needs a connection', async () => {
    await openSheetOffline('Delete account');

    expect(screen.getByText("You're offline. This needs a connection.")).toBeOnTheScreen();
  });

  test('an account reset is disabled until the network returns', async () => {
    const services = await openSheetOffline(/^Reset my progress/);
    expect(screen.getByRole('button', { name: 'Reset progress' })).toBeDisabled();

    await act(async () => services.setOnline(true));

    expect(screen.getByRole('button', { name: 'Reset progress' })).toBeEnabled();
    expect(screen.queryByText(/needs a connection/)).toBeNull();
  });

  test('signing out warns that signing in again needs a connection', async () => {
    await openSheetOffline('Sign out');

    expect(screen.getByText(/until you reconnect and sign in/)).toBeOnTheScreen();
  });
});

test('a failed deletion request shows an error', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await signInWithoutServer(createTestServices());
  jest.spyOn(services.functions, 'call').mockRejectedValue(new Error('Outage'));
  await openSettingsSignedIn(services);

  await press('Delete account');
  await press('Delete account');

  expect(await screen.findByText("That didn't go through. Try again in a moment.")).toBeOnTheScreen();
});

test('refuses a display name of 41 characters', async () => {
  await saveDisplayName('美'.repeat(41));

  expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
});

test('trims a display name', async () => {
  await saveDisplayName(' Mei ');

  expect(screen.getByRole('button', { name: /^Display name, Mei,/ })).toBeOnTheScreen();
});
