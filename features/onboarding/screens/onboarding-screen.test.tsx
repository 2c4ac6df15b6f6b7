import { screen } from '@testing-library/react-native';

import { launchApp, press } from '@/dev/testing/app-driver';
import { createTestServices } from '@/dev/testing/test-services';

test('opens Home at the chosen level', async () => {
  await launchApp(createTestServices());

  await press('Choose level');
  await press(/^HSK 3/, 'radio');
  await press('Start at HSK 3');

  expect(screen.getByText(/^HSK 3 · about/)).toBeOnTheScreen();
});
