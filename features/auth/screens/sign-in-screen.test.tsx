import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { launchApp, launchWithGuest, openTab, press } from '@/dev/testing/app-driver';
import { createStat } from '@/dev/testing/fixtures';
import { MEMORY_USER, signInWithoutServer } from '@/dev/testing/memory-account';
import { createTestServices, type TestServices } from '@/dev/testing/test-services';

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

describe('"Forgot password?"', () => {
  async function requestPasswordReset(email: string, sendPasswordReset?: () => Promise<void>): Promise<void> {
    const services = createTestServices();
    services.auth.sendPasswordReset = sendPasswordReset ?? services.auth.sendPasswordReset;
    await launchApp(services);
    await press(/^Sign in/);
    await press('Forgot password?');
    fireEvent.changeText(await screen.findByLabelText('Email'), email);
    await press('Send reset link');
  }

  test('requests a reset link for the typed address', async () => {
    const sendPasswordReset = jest.fn(async () => {});

    await requestPasswordReset('mei@example.com', sendPasswordReset);

    expect(sendPasswordReset.mock.calls).toEqual([['mei@example.com']]);
  });

  test('confirms the request', async () => {
    await requestPasswordReset('mei@example.com', async () => {});

    expect(await screen.findByText(/has an account, a link to choose a new password is on its way/)).toBeOnTheScreen();
  });

  test('rejects a malformed address', async () => {
    await requestPasswordReset('mei@', async () => {});

    expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
  });

  test('reports an outage', async () => {
    await requestPasswordReset('mei@example.com');

    expect(await screen.findByText(/couldn't reach the sign-in service/)).toBeOnTheScreen();
  });
});
