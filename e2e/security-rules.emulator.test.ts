import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { VALID_RECORDS } from '@/dev/testing/rule-fixtures';
import { contentCollectionSchema, RECORDING_COLLECTION, VERSION_COLLECTION } from '@/domain/content/publication';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/learner/settings';

type Client = ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;
type Name = keyof typeof VALID_RECORDS;

const USER = { ...DEFAULT_SETTINGS, progressEpoch: 1, isErasing: false, deletionRequestedAt: 5, shareSlug: 'slug' };

const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const serverApp = initializeApp({ projectId });

let environment: RulesTestEnvironment;
let uid: string;
let owner: Client;
let otherUser: Client;
let guest: Client;

async function writeAsServer(path: string, data: object): Promise<void> {
  await getFirestore(serverApp).doc(path).set(data, { merge: true });
}

function writeRecord(name: Name, fields: object = {}, client = owner): Promise<void> {
  const data = { ...VALID_RECORDS[name], epoch: 1, updatedAt: 10, syncedAt: serverTimestamp(), ...fields };
  return client.doc(`users/${uid}/${name}/${data.id}`).set(data);
}

function updateUser(fields: object, client = owner): Promise<void> {
  return client.doc(`users/${uid}`).update({ updatedAt: 10, syncedAt: serverTimestamp(), ...fields });
}

beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  otherUser = environment.authenticatedContext('other-user').firestore();
  guest = environment.unauthenticatedContext().firestore();
});

beforeEach(async () => {
  uid = randomUUID();
  owner = environment.authenticatedContext(uid).firestore();
  await writeAsServer(`users/${uid}`, USER);
});

afterAll(() => Promise.all([environment.cleanup(), deleteApp(serverApp)]));

describe.each(Object.keys(VALID_RECORDS) as Name[])('%s', (name) => {
  test('the owner writes, repeats the write and reads, but cannot delete', async () => {
    await assertSucceeds(writeRecord(name));
    await assertSucceeds(writeRecord(name));
    expect((await owner.collection(`users/${uid}/${name}`).get()).size).toBe(1);
    await assertFails(owner.doc(`users/${uid}/${name}/${VALID_RECORDS[name].id}`).delete());
  });

  test('another user and a guest neither write nor read', async () => {
    for (const client of [otherUser, guest]) {
      await assertFails(writeRecord(name, {}, client));
      await assertFails(client.collection(`users/${uid}/${name}`).get());
    }
  });

  test('refuses unknown fields, another epoch, a client timestamp and an oversized id', async () => {
    for (const fields of [
      { role: 'admin' },
      { plan: 'paid' },
      { epoch: 0 },
      { epoch: 2 },
      { syncedAt: new Date() },
      { id: 'x'.repeat(129) },
    ]) {
      await assertFails(writeRecord(name, fields));
    }
  });

  test('refuses a wrong type and an oversized text in every field', async () => {
    for (const [field, value] of Object.entries({ ...VALID_RECORDS[name], updatedAt: 10 }).filter(
      ([key]) => key !== 'id',
    )) {
      await assertFails(writeRecord(name, { [field]: typeof value === 'boolean' ? 1 : true }));
      await assertFails(writeRecord(name, { [field]: 'x'.repeat(200) }));
    }
  });

  test('refuses writes during and after the erasure', async () => {
    await writeAsServer(`users/${uid}`, { isErasing: true });
    await assertFails(writeRecord(name));
    await environment.withSecurityRulesDisabled((context) => context.firestore().doc(`users/${uid}`).delete());
    await assertFails(writeRecord(name));
  });

  if (name !== 'streak') {
    test('refuses an older version within an epoch, and accepts it in the next', async () => {
      await writeRecord(name);
      await assertFails(writeRecord(name, { updatedAt: 9 }));
      await writeAsServer(`users/${uid}`, { progressEpoch: 2 });
      await assertSucceeds(writeRecord(name, { updatedAt: 9, epoch: 2 }));
    });
  }
});

test.each<[Name, string, object]>([
  ['attempts', 'a changed answer', { correct: false }],
  ['dailyStats', 'a later date', { date: '2027-01-12' }],
  ['dailyStats', "the grader's XP", { id: 'writing_a' }],
  ['dailyStats', 'an unknown section', { sections: { speaking: { items: 1, correct: 1 } } }],
  ['dailyStats', 'oversized XP', { xp: 1_000_001 }],
  ['exerciseResults', 'a later first answer', { firstAnsweredAt: 6 }],
  [
    'exerciseResults',
    'an oversized text',
    { mistake: { date: '2027-01-11', response: { selections: [], text: 'x'.repeat(2001) } } },
  ],
  ['milestones', 'a later date', { achievedAt: 6 }],
  ['mockResults', '151 answers', { answers: Array(151).fill({}) }],
  ['streak', 'a second document', { id: 'other' }],
  ['unitProgress', 'undoing a pass', { status: 'available' }],
  ['unitProgress', 'a lower best score', { bestScore: 70 }],
  ['unitProgress', 'fewer sittings', { sittingCount: 1 }],
])('%s refuses %s', async (name, _title, fields) => {
  await writeRecord(name);
  await assertFails(writeRecord(name, fields));
});

describe('the user document', () => {
  const studyPlan = { examDate: '2027-06-01', level: 3, acceptedOn: '2027-01-11', remainingWordCount: 400 } as const;
  const settings: Settings = {
    isOnboarded: true,
    currentLevel: 7,
    displayName: '😀'.repeat(40),
    theme: 'dark',
    dailyGoalXp: 50,
    autoAdvance: true,
    newWordsPerDay: 60,
    pinyinDisplay: 'never',
    studyPlan,
    reminderMinuteOfDay: 1439,
  };

  test('the owner changes every setting and reads it', async () => {
    await assertSucceeds(updateUser(settings));
    expect((await owner.doc(`users/${uid}`).get()).data()).toMatchObject(settings);
  });

  test('another user and a guest neither write, read nor list', async () => {
    for (const client of [otherUser, guest]) {
      await assertFails(updateUser({ theme: 'dark' }, client));
      await assertFails(client.doc(`users/${uid}`).get());
      await assertFails(client.collection('users').get());
    }
  });

  test('nobody creates or deletes one', async () => {
    await assertFails(otherUser.doc('users/other-user').set(USER));
    await assertFails(owner.doc(`users/${uid}`).delete());
  });

  test('refuses changes during the erasure', async () => {
    await writeAsServer(`users/${uid}`, { isErasing: true });
    await assertFails(updateUser({ theme: 'dark' }));
  });

  test.each([
    ...[{ progressEpoch: 0 }, { deletionRequestedAt: null }, { isErasing: true }, { shareSlug: 'mine' }],
    ...[{ authId: 'other' }, { email: 'a@example.com' }, { createdAt: 1 }, { role: 'admin' }, { plan: 'paid' }],
    ...[{ displayName: 'x'.repeat(81) }, { currentLevel: 8 }, { dailyGoalXp: 15 }, { newWordsPerDay: 61 }],
    ...[{ reminderMinuteOfDay: 1440 }, { studyPlan: { ...studyPlan, plan: 'paid' } }],
    ...Object.keys(settings).map((name) => ({ [name]: [] })),
  ])('refuses %j', async (fields) => {
    await assertFails(updateUser(fields));
  });
});

test('only the owner reads grades, and no client writes them', async () => {
  await assertSucceeds(owner.collection(`users/${uid}/writingGrades`).get());
  await assertFails(otherUser.collection(`users/${uid}/writingGrades`).get());
  await assertFails(guest.collection(`users/${uid}/writingGrades`).get());
  await assertFails(owner.doc(`users/${uid}/writingGrades/a`).set({ id: 'a', status: 'graded', score: 100, epoch: 1 }));
  await writeAsServer(`users/${uid}/writingGrades/b`, { id: 'b', status: 'graded', score: 40, epoch: 1 });
  for (const client of [owner, otherUser, guest]) {
    await assertFails(client.doc(`users/${uid}/writingGrades/b`).update({ score: 100 }));
    await assertFails(client.doc(`users/${uid}/writingGrades/b`).delete());
  }
});

test.each([...Object.keys(VALID_RECORDS), 'writingGrades'])('no client queries %s across users', async (name) => {
  await assertFails(owner.collectionGroup(name).get());
  await assertFails(guest.collectionGroup(name).get());
});

test.each([...contentCollectionSchema.options, VERSION_COLLECTION])(
  'everyone reads %s, and no client writes',
  async (name) => {
    for (const client of [owner, guest]) {
      await assertSucceeds(client.doc(`${name}/current`).get());
      await assertSucceeds(client.collection(name).where('level', '==', 1).get());
      await assertFails(client.doc(`${name}/current`).set({ level: 1 }));
    }
  },
);

test.each([RECORDING_COLLECTION, 'shareSlugs', 'users/UID/quotas', 'users/UID/mergeReceipts', 'users/UID/roles'])(
  'no client reads or writes %s',
  async (path) => {
    for (const client of [owner, otherUser, guest]) {
      const document = client.doc(`${path.replace('UID', uid)}/a`);
      await assertFails(document.get());
      await assertFails(document.parent.get());
      await assertFails(document.set({ uid }));
    }
  },
);
