import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';

import type { ContentSource } from '@/domain/content/content';
import type { Level } from '@/domain/content/level';
import { getLevelPartition } from '@/domain/content/publication';
import type { Word } from '@/domain/content/word';
import { EMULATOR_PORTS } from '@/scripts/dev/emulators';
import { LOOPBACK_HOST } from '@/scripts/dev/ports';
import { connectFirestore } from '@/scripts/publish/connect-firestore';
import { hashData } from '@/scripts/publish/hash-data';
import { planPublication, type Operation } from '@/scripts/publish/plan-publication';
import { readPublishedState } from '@/scripts/publish/published-state';
import type { RecordingSet } from '@/scripts/publish/read-recordings';
import { runOperations } from '@/scripts/publish/run-operations';
import type { Snapshot } from '@/scripts/publish/snapshot';
import { createRemoteContent, type RemoteContentService } from '@/services/content/remote-content';

export function createWord(id: string, level: Level = 1, gloss = 'original'): Word {
  const spelling = { hanzi: id, traditional: id, pinyin: 'a', pinyinPlain: 'a', pinyinNumbered: 'a5' };
  return { id, level, ...spelling, partsOfSpeech: ['noun'], glosses: [gloss], frequency: 1, examples: [] };
}

export function createSnapshot(words: Word[]): Snapshot {
  return {
    version: hashData(JSON.stringify(words)),
    entries: words.map((record) => ({ partition: getLevelPartition(record.level), collection: 'words', record })),
  };
}

export function createSource(words: Word[]): ContentSource {
  const loadWords = (level: Level) => words.filter((word) => word.level === level);
  const loadNothing = () => [];
  return {
    loadWords,
    loadWordIds: (level) => loadWords(level).map(({ id }) => id),
    loadGrammar: loadNothing,
    loadUnits: loadNothing,
    loadExercises: loadNothing,
    loadGlossary: loadNothing,
    loadIcons: loadNothing,
  };
}

/** Gives each of `wordIds` the recording `recordingId`. */
export function createRecordingSet(wordIds: string[], recordingId = '0123456789abcdef.mp3'): RecordingSet {
  const recordingIds = Object.fromEntries(wordIds.map((id) => [id, recordingId]));
  return {
    index: { baseUrl: 'https://audio.example', credit: 'Recorded by a test', recordingIds },
    audioById: new Map([[recordingId, Buffer.from('audio')]]),
  };
}

/** An empty project in the Firestore emulator, as an editor and as a guest's app reach it. */
export function createTestProject() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const firestore = connectFirestore(projectId);
  const clientFirestore = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(clientFirestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore);
  const fetchedPaths: string[] = [];
  const remote: RemoteContentService = {
    fetchDocuments: (collection, ids) => {
      fetchedPaths.push(...ids.map((id) => `${collection}/${id}`));
      return createRemoteContent(clientFirestore).fetchDocuments(collection, ids);
    },
  };

  async function plan(snapshot: Snapshot, recordings?: RecordingSet): Promise<Operation[]> {
    return planPublication(snapshot, await readPublishedState(firestore), recordings);
  }

  async function publish(words: Word[], recordings?: RecordingSet): Promise<void> {
    await runOperations(firestore, await plan(createSnapshot(words), recordings));
  }

  return { firestore, remote, fetchedPaths, plan, publish };
}
