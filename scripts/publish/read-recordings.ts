import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { RecordingIndex } from '@/domain/content/publication';

import { hashData } from './hash-data';
import { AUDIO_CMN_PREFIX, matchRecordings } from './match-recordings';
import { listRecords, type Snapshot } from './snapshot';

export type RecordingSet = { index: RecordingIndex; audioById: Map<string, Buffer> };

type RecordingOptions = { directory: string; baseUrl: string; credit?: string; log: (message: string) => void };

const AUDIO_FILE_PATTERN = /\.(mp3|m4a|wav)$/i;

/** A Firestore document holds 1 MiB. */
const MAX_AUDIO_BYTE_COUNT = 1_000_000;

const AUDIO_CMN_CREDIT =
  'Word recordings by Yue Tan, Nicolas Vion and Hugo Pierre Lopez (github.com/hugolpz/audio-cmn), CC BY-SA 4.0.';

export function readRecordings(
  snapshot: Snapshot,
  { directory, baseUrl, credit, log }: RecordingOptions,
): RecordingSet {
  const audioFileNames = readdirSync(directory).filter((fileName) => AUDIO_FILE_PATTERN.test(fileName));
  const exerciseIds = listRecords(snapshot, 'exercises').map(({ id }) => id);
  const matches = matchRecordings(audioFileNames.sort(), listRecords(snapshot, 'words'), exerciseIds);
  // Publishing an empty set would withdraw every recording.
  if (matches.fileNames.size === 0) {
    throw new Error(`No .mp3, .m4a or .wav file in "${directory}" is named after a word or an exercise`);
  }

  const recordingIds: RecordingIndex['recordingIds'] = {};
  const audioById = new Map<string, Buffer>();
  for (const [recordId, fileName] of matches.fileNames) {
    const audio = readFileSync(path.join(directory, fileName));
    if (audio.length === 0 || audio.length > MAX_AUDIO_BYTE_COUNT) {
      throw new Error(`"${fileName}" has ${audio.length} bytes; a recording needs 1 to ${MAX_AUDIO_BYTE_COUNT}`);
    }
    const recordingId = `${hashData(audio)}${path.extname(fileName).toLowerCase()}`;
    recordingIds[recordId] = recordingId;
    audioById.set(recordingId, audio);
  }

  log(`Matched ${audioById.size} of ${audioFileNames.length} recordings`);
  for (const [reason, fileNames] of [
    ['the reading is ambiguous', matches.ambiguousFileNames],
    ['no word or exercise has that name', matches.unmatchedFileNames],
  ] as const) {
    if (fileNames.length > 0) {
      log(`Left out ${fileNames.length} because ${reason}: ${fileNames.join(' ')}`);
    }
  }

  const isAudioCmn = [...matches.fileNames.values()].some((fileName) => fileName.startsWith(AUDIO_CMN_PREFIX));
  return { index: { baseUrl, credit: credit ?? (isAudioCmn ? AUDIO_CMN_CREDIT : undefined), recordingIds }, audioById };
}
