import { uniqBy } from 'es-toolkit';

import { createRecordingSet, createSnapshot, createTestProject, createWord } from '@/dev/testing/publishing';
import { RECORD_SCHEMAS } from '@/domain/content/publication';

import { runOperations } from './run-operations';
import { readSnapshot } from './snapshot';

const WORDS = [createWord('一'), createWord('二'), createWord('三', 2)];
const EDITED_WORDS = [createWord('一', 1, 'edited'), createWord('三', 2)];

let project: ReturnType<typeof createTestProject>;

beforeEach(() => {
  project = createTestProject();
});
afterEach(() => project.firestore.terminate());

async function readField(path: string, field: string): Promise<unknown> {
  return (await project.firestore.doc(path).get()).get(field);
}

test('stores every kind of built record so that its schema reads it back', async () => {
  const { version, entries } = readSnapshot();
  const samples = uniqBy(entries, ({ collection, record }) =>
    'interaction' in record ? record.interaction : collection,
  );

  await runOperations(project.firestore, await project.plan({ version, entries: samples }));

  for (const { collection, record } of samples) {
    const document = await project.firestore.collection(collection).doc(record.id).get();
    expect(RECORD_SCHEMAS[collection].parse(document.data())).toEqual(record);
  }
});

test('writes nothing when nothing changed', async () => {
  await project.publish(WORDS, createRecordingSet(['一']));

  expect(await project.plan(createSnapshot(WORDS), createRecordingSet(['一']))).toEqual([]);
});

test('writes what changed, then announces it, then deletes what was removed', async () => {
  await project.publish(WORDS);

  const operations = await project.plan(createSnapshot(EDITED_WORDS));

  expect(operations.map(({ path, data }) => `${data ? 'write' : 'delete'} ${path}`)).toEqual([
    'write words/一',
    'write contentVersions/level-1',
    'write contentVersions/current',
    'delete words/二',
  ]);
});

test.each([1, 2, 3])('completes a run that was interrupted after %i operations', async (doneCount) => {
  await project.publish(WORDS);
  const operations = await project.plan(createSnapshot(EDITED_WORDS));

  await runOperations(project.firestore, operations.slice(0, doneCount));

  expect(await project.plan(createSnapshot(EDITED_WORDS))).toEqual(operations.slice(doneCount));
});

test('keeps the recordings when a later run names none', async () => {
  await project.publish(WORDS, createRecordingSet(['一']));

  await project.publish(EDITED_WORDS);

  expect(await readField('words/一', 'audioUrl')).toBe('https://audio.example/0123456789abcdef.mp3');
  expect(await readField('recordings/0123456789abcdef.mp3', 'audio')).toEqual(Buffer.from('audio'));
});

test('withdraws the recordings that a new set lacks', async () => {
  await project.publish(WORDS, createRecordingSet(['一']));

  await project.publish(WORDS, createRecordingSet(['二'], 'fedcba9876543210.mp3'));

  expect(await readField('words/一', 'audioUrl')).toBeUndefined();
  expect(await readField('recordings/0123456789abcdef.mp3', 'audio')).toBeUndefined();
});
