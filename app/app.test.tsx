import { render, screen, waitFor } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';

import { launchWithGuest, openTab, press } from '@/dev/testing/app-driver';

import { App } from './app';

async function changeReminderTime(): Promise<void> {
  await launchWithGuest();
  await openTab('Settings');
  await press(/^Daily reminder/);
  await press('9 PM', 'radio');
}

test("hides the splash screen only after the first page's body has mounted", async () => {
  const services = await launchWithGuest();
  await screen.unmountAsync();
  const hasBody = () => screen.queryByText("Today's episode") !== null;
  jest.mocked(hide).mockReset().mockImplementationOnce(hasBody);

  render(<App services={services} />);
  await waitFor(() => expect(hide).toHaveBeenCalled());

  expect(hide).toHaveNthReturnedWith(1, true);
});

test('mounts the Practice tab, hidden, before it is opened', async () => {
  await launchWithGuest();

  expect(await screen.findByText('Timed mock', { includeHiddenElements: true })).not.toBeVisible();
});

test('opens a detail screen with fresh state after Back', async () => {
  await changeReminderTime();

  await press('Back');
  await press(/^Daily reminder/);

  expect(screen.getByRole('radio', { name: '7 PM' })).toBeChecked();
});

test('keeps the state of a detail screen while another tab is shown', async () => {
  await changeReminderTime();

  await openTab('Home');
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: '9 PM' })).toBeChecked();
});
