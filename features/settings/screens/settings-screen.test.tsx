import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance } from 'react-native';

import { launchWithGuest, openTab, press, readStoredLearner } from '@/dev/testing/app-driver';
import { createTestServices } from '@/dev/testing/test-services';
import { openStores, StoresContext } from '@/stores/stores';

import { useNativeTheme } from '../hooks/use-native-theme';

jest.mock('expo-web-browser');

test('saves every changed setting', async () => {
  const services = await launchWithGuest();
  await openTab('Settings');

  for (const option of ['50 XP', '10', 'Dark', 'Never']) {
    await press(option, 'radio');
  }
  fireEvent(screen.getByLabelText('Auto-advance'), 'valueChange', true);
  await press(/^Level/);
  await press(/^HSK 7–9/, 'radio');

  expect((await readStoredLearner(services)).settings).toMatchObject({
    dailyGoalXp: 50,
    newWordsPerDay: 10,
    theme: 'dark',
    pinyinDisplay: 'never',
    autoAdvance: true,
    currentLevel: 7,
  });
});

test('applies the theme to native controls', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockClear();
  const stores = await openStores(createTestServices());
  stores.learnerStore.changeSettings({ theme: 'dark' });
  renderHook(useNativeTheme, { wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext> });

  await act(async () => stores.learnerStore.changeSettings({ theme: 'system' }));

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test('shows a pace that is not among the usual ones', async () => {
  await launchWithGuest({ settings: { newWordsPerDay: 13 } });

  await openTab('Settings');

  expect(screen.getByRole('radio', { name: '13' })).toBeChecked();
});

test('shows the reminder time', async () => {
  await launchWithGuest({ settings: { reminderMinuteOfDay: 1170 } });

  await openTab('Settings');

  expect(screen.getByText('7:30 PM')).toBeOnTheScreen();
});

test('opens the configured community', async () => {
  await launchWithGuest();
  await openTab('Settings');

  await press(/^Join the chat/);

  expect(openBrowserAsync).toHaveBeenCalledWith('https://community.example');
});

test('has no Community section without an address', async () => {
  await launchWithGuest({}, createTestServices({ communityUrl: undefined }));

  await openTab('Settings');

  expect(screen.queryByText('Community')).toBeNull();
});

test('says in About who wrote the content, and credits the stroke data', async () => {
  await launchWithGuest();
  await openTab('Settings');

  await press(/^About Dengke/);

  expect(screen.getByText(/No teacher has reviewed them/)).toBeOnTheScreen();
  expect(screen.getByText(/Arphic Public License/)).toBeOnTheScreen();
});
