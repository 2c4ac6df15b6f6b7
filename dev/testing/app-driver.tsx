import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app/app';
import type { Edits, Learner } from '@/domain/learner/learner';
import type { Settings } from '@/domain/learner/settings';
import type { Session } from '@/domain/session/session';
import type { Services } from '@/services/services';
import { openLearnerStore } from '@/stores/learner-store';

import { MEMORY_USER, signInWithoutServer } from './memory-account';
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
export function launchWithGuest(seed: Seed = {}, services = createTestServices()): Promise<TestServices> {
  return launchWithSeed(null, seed, services);
}

/** Like `launchWithGuest`, for `MEMORY_USER`. `services` must come from `signInWithoutServer`. */
export async function launchSignedIn(seed: Seed = {}, services?: TestServices): Promise<TestServices> {
  return launchWithSeed(MEMORY_USER.uid, seed, services ?? (await signInWithoutServer(createTestServices())));
}

async function launchWithSeed(
  accountId: string | null,
  { settings, ...edits }: Seed,
  services: TestServices,
): Promise<TestServices> {
  const store = await openLearnerStore(services, accountId);
  store.changeSettings({ isOnboarded: true, ...settings });
  store.edit(edits);
  await store.close();
  await launchApp(services);
  return services;
}

/** Reads what a restart would load. */
export async function readStoredLearner(services: Services, accountId: string | null = null): Promise<Learner> {
  return (await openLearnerStore(services, accountId)).getState().learner;
}

/** Waits for the guest's open session, which the app builds a frame after the press that starts it. */
export async function findStoredSession(services: Services): Promise<Session> {
  return waitFor(async () => {
    const { session } = await readStoredLearner(services);
    if (!session) {
      throw new Error('No session is open');
    }
    return session;
  });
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
