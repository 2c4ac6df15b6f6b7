import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/app/app';
import type { Edits, Learner } from '@/domain/learner/learner';
import type { Settings } from '@/domain/learner/settings';
import type { Services } from '@/services/services';
import { openLearnerStore } from '@/stores/learner-store';

import { createTestServices, type TestServices } from './test-services';

type Seed = Edits & { settings?: Partial<Settings> };

/** Renders the real app and waits until it has launched. */
export async function launchApp(services: Services): Promise<void> {
  await renderAsync(<App services={services} />);
  await screen.findAllByRole('button');
}

export async function restartApp(services: Services): Promise<void> {
  await screen.unmountAsync();
  await launchApp(services);
}

/** Launches the app for an onboarded guest who already has the records of `seed`. */
export async function launchWithGuest(
  { settings, ...edits }: Seed = {},
  services = createTestServices(),
): Promise<TestServices> {
  const store = await openLearnerStore(services, null);
  store.changeSettings({ isOnboarded: true, ...settings });
  store.edit(edits);
  await store.flush();
  await launchApp(services);
  return services;
}

/** Reads what a restart would load. */
export async function readStoredLearner(services: Services, accountId: string | null = null): Promise<Learner> {
  return (await openLearnerStore(services, accountId)).getState().learner;
}

/** Presses the last matching control, which is the one on top where a sheet or a modal covers another. */
export async function press(name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button'): Promise<void> {
  const [control] = (await screen.findAllByRole(role, { name })).slice(-1);
  await act(async () => control && fireEvent.press(control));
}

export async function openTab(name: 'Home' | 'Practice' | 'Dictionary' | 'Progress' | 'Settings'): Promise<void> {
  const tab = await screen.findByLabelText(`${name} tab`);
  await act(async () => fireEvent.press(tab));
}
