import type { Page } from 'playwright-core';

import { content } from '@/dev/testing/fixtures';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { listDrillPool } from '@/domain/exam/pick-exercises';
import { createExerciseItem } from '@/domain/session/session-items';
import { openTab, press } from '@/scripts/browser/browser';
import { saveChanges } from '@/stores/content-updates/changes-storage';

import { routeServer, signInFromSettings } from '../routed-account';
import { publishRemoval } from '../routed-content';
import { createSessionSeed, seedNewLearner, type Scenario } from '../scenario';

const LISTENING_EXERCISE_ID = listDrillPool(content, 3).find(({ type }) => type === 'L2')?.id ?? '';
/** The introduction holds back the exercise's audio until a scenario has set up its failure. */
const LISTENING_SEED = seedNewLearner(
  { currentLevel: 3 },
  createSessionSeed([
    { kind: 'grammar-introduction', grammarId: content.getGrammar(3)[0]?.id ?? '' },
    createExerciseItem(LISTENING_EXERCISE_ID),
  ]),
);

/** Returns a browser script after which `methodName` of the local storage throws. */
function createStorageFailureScript(methodName: 'getItem' | 'setItem'): string {
  return `Storage.prototype.${methodName} = () => { throw new Error('${methodName} failed'); }; undefined`;
}

/** Returns a browser script after which the only installed voice speaks `language`. */
function createVoiceListScript(language: string): string {
  const voice = { lang: language, name: language, voiceURI: language };
  return `speechSynthesis.getVoices = () => [${JSON.stringify(voice)}]; undefined`;
}

/** Stores a content update that gives the listening exercise a recording whose download fails. */
async function storeUnreachableRecording(page: Page): Promise<void> {
  const baseUrl = new URL('/recordings', page.url()).href;
  await page.route(`${baseUrl}/*`, (route) => route.abort());
  const storage = createMemoryStorage();
  const recordings = { baseUrl, recordingIds: { [LISTENING_EXERCISE_ID]: 'dialogue.mp3' }, revision: 1 };
  await saveChanges(storage, { snapshotVersion: '', partitions: {}, recordings });
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...storage.values],
  );
}

export const scenarios: Record<string, Scenario> = {
  'unit-moved': {
    seed: seedNewLearner(),
    async run(page, capture) {
      await press(page, /^Next on your path/);
      await press(page, /^Unit 1 ·/);
      await publishRemoval(page, 'units', content.getUnits(1).slice(1));
      await page.getByText('This unit has moved').waitFor();
      await capture('unit-moved');
      await press(page, 'Go back');
      await page.getByRole('heading', { name: 'HSK 1 path' }).waitFor();
    },
  },
  'home-offline': {
    seed: seedNewLearner(),
    async run(page, capture) {
      await routeServer(page);
      await openTab(page, 'Settings');
      await signInFromSettings(page);
      await openTab(page, 'Home');
      await page.getByText("You're signed in").waitFor({ state: 'hidden' });
      await page.context().setOffline(true);
      await page.getByText('Offline. Your answers are saved here.').first().waitFor();
      await capture('home-offline');
    },
  },
  'save-error': {
    seed: seedNewLearner(),
    async run(page, capture) {
      await page.evaluate(createStorageFailureScript('setItem'));
      await press(page, 'Start');
      await page.getByRole('alert').last().waitFor();
      await capture('save-error');
    },
  },
  recovery: {
    async run(page, capture) {
      await page.addInitScript(createStorageFailureScript('getItem'));
      await page.reload();
      await page.getByText('Something went wrong').waitFor();
      await capture('recovery');
    },
  },
  'no-voice': {
    seed: LISTENING_SEED,
    async run(page, capture) {
      // The stand-in voice leaves speech to a browser that has a Mandarin voice at launch.
      await page.addInitScript(createVoiceListScript('zh-CN'));
      await page.reload();
      await page.getByRole('button', { name: 'Got it' }).waitFor();
      await page.evaluate(createVoiceListScript('en-US'));
      await press(page, 'Got it');
      await page.getByText('No Mandarin voice on this phone').waitFor();
      await capture('no-voice');
      await press(page, 'Skip without penalty');
      await capture('all-skipped');
    },
  },
  'audio-offline': {
    seed: LISTENING_SEED,
    async run(page, capture) {
      await storeUnreachableRecording(page);
      await page.reload();
      await press(page, 'Got it');
      await page.getByText('Audio unavailable offline').waitFor();
      await capture('audio-offline');
      await press(page, "Can't listen now");
      await capture('listening-stopped');
    },
  },
};
