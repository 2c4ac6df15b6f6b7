import { synthesizeSpeech } from '@/dev/server/synthesize-speech';
import { connectFirestore } from '@/scripts/publish/connect-firestore';
import { hashData } from '@/scripts/publish/hash-data';
import { planPublication } from '@/scripts/publish/plan-publication';
import { readPublishedState } from '@/scripts/publish/published-state';
import type { RecordingSet } from '@/scripts/publish/read-recordings';
import { runOperations } from '@/scripts/publish/run-operations';
import { listRecords, readSnapshot, type Snapshot } from '@/scripts/publish/snapshot';

import { EMULATOR_ENVIRONMENT, getEmulatorRecordingUrl, PROJECT_ID } from './emulators';

const GENERATED_RECORDING_COUNT = 5;
const GENERATED_RECORDING_CREDIT = 'Sample recordings synthesized with eSpeak NG.';

/** Publishes the built content to the emulator, with recordings of the first words that `host` serves. */
export async function seedContent(host: string): Promise<void> {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const firestore = connectFirestore(PROJECT_ID);
  const snapshot = readSnapshot();
  const published = await readPublishedState(firestore);
  const hasLoadedRecordings =
    published.recordingIndex && published.recordingIndex.credit !== GENERATED_RECORDING_CREDIT;
  const recordings = hasLoadedRecordings ? undefined : await generateRecordings(snapshot, host);
  await runOperations(firestore, planPublication(snapshot, published, recordings));
}

async function generateRecordings(snapshot: Snapshot, host: string): Promise<RecordingSet> {
  const recordingIds: Record<string, string> = {};
  const audioById = new Map<string, Buffer>();
  for (const word of listRecords(snapshot, 'words').slice(0, GENERATED_RECORDING_COUNT)) {
    const audio = await synthesizeSpeech({ pinyin: word.pinyin.split(' '), speaker: 'woman', rate: 0.85 });
    const recordingId = `${hashData(audio)}.wav`;
    recordingIds[word.id] = recordingId;
    audioById.set(recordingId, audio);
  }
  return {
    index: { baseUrl: getEmulatorRecordingUrl(host), credit: GENERATED_RECORDING_CREDIT, recordingIds },
    audioById,
  };
}
