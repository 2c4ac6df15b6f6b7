import { randomUUID } from 'node:crypto';

import { sumBy } from 'es-toolkit';

import { getModelRequestCount, setModelMode } from '@/dev/grader/model-api';
import { CHARACTER_FILL, COMPOSITION, createWritingGrade, SENTENCE_ORDER } from '@/dev/grader/writing-fixtures';
import { createAccount, createPhone, EMULATOR_HOST, type SignedInPhone } from '@/dev/testing/emulator-phone';
import { getLearner } from '@/dev/testing/phone-actions';
import { publishExercises } from '@/dev/testing/publish-exercises';
import { createGradeRequest, gradeReplySchema, type GradeReply } from '@/domain/writing/grade-request';

import { getUserReference } from './user-data';

let phone: SignedInPhone;

beforeAll(() => publishExercises([COMPOSITION, SENTENCE_ORDER, CHARACTER_FILL]));
beforeEach(async () => {
  phone = await createAccount();
});

/** The text is unique, because the stand-in model counts requests by text. */
function createRequest(fields: object = {}) {
  const grade = createWritingGrade({ id: randomUUID(), text: `她骑车去公园，玩的很好。${randomUUID()}` });
  return { ...createGradeRequest(grade, getLearner(phone), phone.uid), ...fields };
}

async function callGrader(request: object, caller = phone): Promise<GradeReply> {
  return gradeReplySchema.parse(await caller.services.functions.call('gradeWriting', request));
}

async function readDocuments(collectionName: string): Promise<object[]> {
  return (await getUserReference(phone.uid).collection(collectionName).get()).docs.map((snapshot) => snapshot.data());
}

async function setQuota(requestCount: number, date = new Date().toISOString().slice(0, 10)): Promise<void> {
  await getUserReference(phone.uid).collection('quotas').doc('grading').set({ date, requestCount });
}

describe('a grade', () => {
  test('has rubric lines that add up to its score', async () => {
    const { grade } = await callGrader(createRequest({ text: '她骑车去公园，玩的很好。' }));

    expect([grade.score, sumBy(grade.rubric ?? [], (line) => line.points)]).toEqual([93, 93]);
  });

  test('has a correction', async () => {
    const { grade } = await callGrader(createRequest({ text: '她骑车去公园，玩的很好。' }));

    expect(grade.corrected).toBe('她骑车去公园，玩得很好。');
  });

  test('is stored with its attempt and its XP, dated at submission', async () => {
    await callGrader(createRequest({ submittedAt: Date.parse('2026-12-24T12:00Z'), submittedOn: '2026-12-24' }));

    expect(await readDocuments('writingGrades')).toMatchObject([{ status: 'graded', epoch: 0 }]);
    expect(await readDocuments('attempts')).toMatchObject([{ section: 'writing', correct: true }]);
    expect(await readDocuments('dailyStats')).toMatchObject([{ date: '2026-12-24', xp: 10, items: 1, minutes: 1 }]);
  });

  test.each([
    ['ordering', SENTENCE_ORDER.id, '请关上把空调'],
    ['fill-in', CHARACTER_FILL.id, '这里很安静'],
  ])('of a wrong %s answer is 50 when the model gives full marks', async (_name, exerciseId, text) => {
    const { grade, dailyStat } = await callGrader(createRequest({ exerciseId, text }));

    expect([grade.score, dailyStat.xp]).toEqual([50, 2]);
  });

  test('does not change when the attempt is sent again with another text', async () => {
    const request = createRequest({ text: 'No Chinese' });
    const firstReply = await callGrader(request);

    expect(await callGrader({ ...request, text: COMPOSITION.answer[0] })).toEqual(firstReply);
  });

  test('takes one model request for two simultaneous calls', async () => {
    const request = createRequest();

    const [firstReply, secondReply] = await Promise.all([callGrader(request), callGrader(request)]);

    expect(secondReply).toEqual(firstReply);
    expect(await getModelRequestCount(EMULATOR_HOST, request.text)).toBe(1);
  });

  test('is made after the lock of a crashed call has expired', async () => {
    const request = createRequest();
    const lock = { id: request.attemptId, epoch: 0, status: 'pending', lockExpiresAt: Date.now() - 1 };
    await getUserReference(phone.uid).collection('writingGrades').doc(request.attemptId).set(lock);

    expect((await callGrader(request)).grade.status).toBe('graded');
  });
});

describe('input checks', () => {
  test.each(['好', '𠮷'])('accepts 300 of %s', async (character) => {
    const { grade } = await callGrader(createRequest({ text: character.repeat(300) }));

    expect(grade.status).toBe('graded');
  });

  test.each([
    ['301 characters', { text: '好'.repeat(301) }, 'invalid-argument'],
    ['301 of 𠮷', { text: '𠮷'.repeat(301) }, 'invalid-argument'],
    ['whitespace alone', { text: ' \n\u3000' }, 'invalid-argument'],
    ['a path as attemptId', { attemptId: 'a/b/c' }, 'invalid-argument'],
    ['a score from the client', { score: 100 }, 'invalid-argument'],
    ['a date that contradicts the time', { submittedOn: '2027-01-14' }, 'invalid-argument'],
    ['an unknown exercise', { exerciseId: '3-missing' }, 'not-found'],
    ['another epoch', { epoch: 1 }, 'failed-precondition'],
    ["another user's uid", { uid: 'other' }, 'permission-denied'],
  ])('refuses %s', async (_name, fields, code) => {
    await expect(callGrader(createRequest(fields))).rejects.toMatchObject({ code: `functions/${code}` });
  });

  test('refuses a guest', async () => {
    await expect(createPhone().functions.call('gradeWriting', createRequest())).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test("refuses another user's attempt id", async () => {
    const request = createRequest();
    await callGrader(request);
    const otherPhone = await createAccount();

    await expect(callGrader({ ...request, uid: otherPhone.uid }, otherPhone)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });
});

describe('quota', () => {
  test('allows the 60th model request of a day and refuses the 61st', async () => {
    await setQuota(59);
    await callGrader(createRequest());
    const request = createRequest();

    await expect(callGrader(request)).rejects.toMatchObject({ code: 'functions/resource-exhausted' });
    expect(await getModelRequestCount(EMULATOR_HOST, request.text)).toBe(0);
  });

  test('starts again on the next day', async () => {
    await setQuota(60, '2020-01-01');

    await callGrader(createRequest());

    expect(await readDocuments('quotas')).toMatchObject([{ requestCount: 1 }]);
  });

  test('is not needed for an accepted answer, which scores 100 without the model', async () => {
    await setQuota(60);

    const { grade } = await callGrader(createRequest({ exerciseId: SENTENCE_ORDER.id, text: '请 把空调关上' }));

    expect([grade.score, await getModelRequestCount(EMULATOR_HOST, '请 把空调关上')]).toEqual([100, 0]);
    expect(await readDocuments('quotas')).toMatchObject([{ requestCount: 60 }]);
  });
});

test('does not repeat a failed model request, and stores no attempt or XP for it', async () => {
  const request = createRequest();
  await setModelMode(EMULATOR_HOST, { mode: 'failing', text: request.text });

  await expect(callGrader(request)).rejects.toMatchObject({ code: 'functions/unavailable' });

  expect(await getModelRequestCount(EMULATOR_HOST, request.text)).toBe(1);
  expect(await readDocuments('writingGrades')).toMatchObject([{ status: 'failed' }]);
  expect([await readDocuments('attempts'), await readDocuments('dailyStats')]).toEqual([[], []]);
});
