import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchSignedIn, launchWithGuest, openTab, press } from '@/dev/testing/app-driver';
import { createStat } from '@/dev/testing/fixtures';
import { signInWithoutServer } from '@/dev/testing/memory-account';
import { createTestServices, type TestServices } from '@/dev/testing/test-services';

async function openSettingsSignedIn(services?: TestServices): Promise<void> {
  await launchSignedIn({}, services);
  await openTab('Settings');
}

async function saveDisplayName(name: string): Promise<void> {
  await openSettingsSignedIn();
  await press(/^Your account/);
  await press(/^Display name/);
  fireEvent.changeText(screen.getByLabelText('The name that friends see'), name);
  await press('Save');
}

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
