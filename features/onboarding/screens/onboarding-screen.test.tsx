import { screen } from '@testing-library/react-native';

import { launchApp, press } from '@/dev/testing/app-driver';
import { signInWithoutServer } from '@/dev/testing/memory-account';
import { createTestServices } from '@/dev/testing/test-services';

test('opens Home at the chosen level', async () => {
  await launchApp(createTestServices());

  await press('Choose level');
  await press(/^HSK 3/, 'radio');
  await press('Start at HSK 3');

  expect(screen.getByText(/^HSK 3 · about/)).toBeOnTheScreen();
});

test('does not offer sign-in to a signed-in learner', async () => {
  await launchApp(await signInWithoutServer(createTestServices()));

  await screen.findByRole('button', { name: 'Choose level' });

  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});
