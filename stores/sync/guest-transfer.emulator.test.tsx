import { screen } from '@testing-library/react-native';

import { launchApp, openTab, press } from '@/dev/testing/app-driver';
import { createAccount, TEST_PASSWORD } from '@/dev/testing/emulator-phone';
import { createSitting } from '@/dev/testing/mock-fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import type { ExamLevel } from '@/domain/content/level';
import { pauseSitting } from '@/domain/exam/mock-sitting';
import { saveSitting } from '@/domain/exam/mock-submission';

const savePausedSitting = (level: ExamLevel) =>
  saveSitting(pauseSitting(createSitting(level, ['reading']), TEST_START_TIME));

test("discarding the guest's mock shows the account's, without the confirmation still open", async () => {
  const { accountStore, services, email } = await createAccount(savePausedSitting(2));
  await accountStore.signOut();
  accountStore.getState().learnerStore.edit(savePausedSitting(1));
  await accountStore.signIn({ method: 'password', email, password: TEST_PASSWORD });
  await accountStore.getState().learnerStore.close();
  await launchApp(services);
  await openTab('Practice');

  await press(/^Resume your mock, HSK 1/);
  await press('Discard this mock');
  await press('Discard');

  expect(await screen.findByRole('heading', { name: /^HSK 2 · / })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume reading' })).toBeOnTheScreen();
  expect(screen.queryByText('Discard this mock?')).toBeNull();
});
