import { range, sum } from 'es-toolkit';

import { createMemoryRemoteContent } from '@/dev/testing/memory-remote-content';
import { createMemoryStorage, type MemoryStorage } from '@/dev/testing/memory-storage';
import {
  createRecordingSet,
  createSnapshot,
  createSource,
  createTestProject,
  createWord,
} from '@/dev/testing/publishing';
import type { Content } from '@/domain/content/content';
import type { Level } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';

import { createContentStore } from './content-store';

const WORDS = [createWord('一'), createWord('二'), createWord('三', 2)];
const EDITED_WORDS = [createWord('四'), createWord('一', 1, 'edited'), createWord('三', 2, 'edited')];

let project: ReturnType<typeof createTestProject>;
let storage: MemoryStorage;

beforeEach(() => {
  project = createTestProject();
  storage = createMemoryStorage();
  jest.spyOn(console, 'warn').mockClear().mockImplementation();
});
afterEach(() => project.firestore.terminate());

/** Launches an install that bundles `words`. */
async function launch(words: Word[], level: Level = 1, remote = project.remote): Promise<Content> {
  const store = createContentStore(createSource(words), createSnapshot(words).version);
  project.fetchedPaths.length = 0;
  await store.restore(storage);
  await store.download(remote, storage, level);
  store.applyDownloaded();
  return store.getState().content;
}

function launchOffline(words: Word[]): Promise<Content> {
  return launch(words, 1, { fetchDocuments: () => Promise.reject(new Error('Offline')) });
}

function listGlosses(content: Content, level: Level = 1): string[] {
  return content.getWords(level).map(({ id, glosses }) => `${id} ${glosses[0]}`);
}

test('keeps the bundled content when nothing is published', async () => {
  expect(listGlosses(await launch(WORDS, 1, createMemoryRemoteContent()))).toEqual(['一 original', '二 original']);
});

test('reads only the version document when the bundled content is current', async () => {
  await project.publish(WORDS);

  await launch(WORDS);

  expect(project.fetchedPaths).toEqual(['contentVersions/current']);
});

test('keeps added, edited and removed words for an offline launch', async () => {
  await project.publish(WORDS);
  await project.publish(EDITED_WORDS);
  await launch(WORDS);

  const content = await launchOffline(WORDS);

  expect(listGlosses(content)).toEqual(['四 original', '一 edited']);
  expect(content.findWord('二')).toBeUndefined();
});

test('fetches only the changed records, current level first', async () => {
  await project.publish(WORDS);
  await project.publish(EDITED_WORDS);

  await launch(WORDS, 2);

  expect(project.fetchedPaths.filter((path) => path.startsWith('words'))).toEqual(['words/三', 'words/四', 'words/一']);
});

test('adds a later publication to the stored changes', async () => {
  await project.publish(WORDS);
  await project.publish(EDITED_WORDS);
  await launch(WORDS);
  await project.publish([...EDITED_WORDS, createWord('五')]);

  const content = await launch(WORDS);

  expect(listGlosses(content)).toEqual(['四 original', '一 edited', '五 original']);
  expect(project.fetchedPaths).toEqual(['contentVersions/current', 'contentVersions/level-1', 'words/五']);
});

test('does not downgrade an install that is newer than the published content', async () => {
  await project.publish(WORDS);

  expect(listGlosses(await launch(EDITED_WORDS))).toEqual(['四 original', '一 edited']);
});

test('updates an install whose own snapshot was never published', async () => {
  await project.publish(WORDS);
  await launch(EDITED_WORDS);
  await project.publish([createWord('四'), createWord('一', 1, 'edited again')]);

  expect(listGlosses(await launch(EDITED_WORDS))).toEqual(['四 original', '一 edited again']);
});

test('drops the stored changes after an app update', async () => {
  await project.publish(WORDS);
  await project.publish(EDITED_WORDS);
  await launch(WORDS);

  expect(listGlosses(await launchOffline([createWord('一', 1, 'released')]))).toEqual(['一 released']);
});

test('follows a publication that reverts to the bundled content', async () => {
  await project.publish(WORDS);
  await project.publish(EDITED_WORDS);
  await launch(WORDS);
  await project.publish(WORDS);

  expect(listGlosses(await launch(WORDS))).toEqual(['一 original', '二 original']);
});

test('skips and logs an invalid document', async () => {
  await project.publish(WORDS);
  await project.publish(EDITED_WORDS);
  await project.firestore.doc('words/四').update({ glosses: [] });

  const content = await launch(WORDS);

  expect(content.getWordIds(1)).toEqual(['一']);
  expect(console.warn).toHaveBeenCalledWith('Skipped the invalid document "words/四"', expect.any(String));
});

test('keeps the earlier changes when a save is interrupted', async () => {
  await project.publish(WORDS);
  await project.publish(EDITED_WORDS);
  await launch(WORDS);
  await project.publish([createWord('五')]);
  storage.remainingWriteCount = 1;
  await launch(WORDS);

  expect(listGlosses(await launchOffline(WORDS))).toEqual(['四 original', '一 edited']);
});

test('withdraws a recording from a word that was downloaded with it', async () => {
  await project.publish(WORDS);
  await project.publish(EDITED_WORDS, createRecordingSet(['一']));
  await launch(WORDS);
  await project.publish(EDITED_WORDS, createRecordingSet(['四']));

  expect((await launch(WORDS)).findWord('一')?.audioUrl).toBeUndefined();
});

test('stores the recordings of 4,000 words in under 200 KB, and downloads none of the words', async () => {
  const words = range(4000).map((index) => createWord(`习惯-xi2guan${index}`));
  await project.publish(words, createRecordingSet(words.map(({ id }) => id)));

  const content = await launch(words);

  expect(content.findWord('习惯-xi2guan7')?.audioUrl).toBe('https://audio.example/0123456789abcdef.mp3');
  expect(project.fetchedPaths).toEqual(['contentVersions/current', 'contentVersions/recordings']);
  expect(sum([...storage.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(200_000);
});

test('splits large changes into values under 500 KB, and skips a level that would pass 2 MB', async () => {
  const longGloss = '长😀'.repeat(100_000);
  await project.publish(WORDS);
  await project.publish([
    createWord('一', 1, longGloss),
    createWord('二', 1, longGloss),
    createWord('三', 2, longGloss),
  ]);
  await launch(WORDS);

  const content = await launchOffline(WORDS);

  expect(content.findWord('一')?.glosses[0]).toHaveLength(300_000);
  expect(listGlosses(content, 2)).toEqual(['三 original']);
  expect(Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(500_000);
});
