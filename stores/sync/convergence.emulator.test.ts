import { addHours } from 'date-fns';
import { noop, sortBy, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { createAccount, createPhone, openPhone, TEST_PASSWORD, type Phone } from '@/dev/testing/emulator-phone';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { answerWord, getLearner, getTotalXp, listRemoteIds, syncPhones } from '@/dev/testing/phone-actions';
import { TEST_START_TIME } from '@/dev/testing/test-services';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 6);

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  action: fc.constantFrom('answer', 'answer', 'answer', 'requestSync', 'requestPush', 'sign-in'),
  wordId: fc.constantFrom('a', 'b', 'c'),
  isCorrect: fc.boolean(),
  clockOffsetHours: fc.integer({ min: -20, max: 20 }),
  fault: fc.constantFrom('none', 'none', 'outage', 'lost-reply', 'restart'),
  /** The number of requests or storage writes that succeed before the fault. */
  faultIndex: fc.oneof(fc.nat(5), fc.nat(40)),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A phone that starts as a guest, with a connection and a disk that fail on request. */
async function createFaultyPhone(email: string) {
  const services = createPhone();
  let fault: Pick<Step, 'fault' | 'faultIndex'> = { fault: 'none', faultIndex: 0 };

  function addFault<Input extends unknown[], Output>(send: (...input: Input) => Promise<Output>) {
    return async (...input: Input): Promise<Output> => {
      fault.faultIndex -= 1;
      const activeFault = fault.faultIndex < 0 ? fault.fault : 'none';
      if (activeFault === 'outage') {
        throw new Error('The request was lost');
      }
      const reply = await send(...input);
      if (activeFault === 'lost-reply') {
        throw new Error('The reply was lost');
      }
      return reply;
    };
  }

  const { remoteDatabase } = services;
  const faultyServices: Phone = {
    ...services,
    functions: { call: addFault(services.functions.call) },
    remoteDatabase: {
      ...remoteDatabase,
      readPage: addFault(remoteDatabase.readPage),
      writeRecords: addFault(remoteDatabase.writeRecords),
    },
  };
  const phone = await openPhone(faultyServices);

  /** Resolves to the attempt that the step made, and to whether the phone confirmed saving it. */
  async function runStep(step: Step): Promise<{ id: string; xp: number; isSaved: boolean } | undefined> {
    const { storage } = phone.services;
    const { learnerStore, syncStore } = phone.accountStore.getState();
    await learnerStore.flush();
    fault = { ...step };
    storage.remainingWriteCount = step.fault === 'restart' ? step.faultIndex : Infinity;
    services.setNow(addHours(TEST_START_TIME, step.clockOffsetHours));
    const id = step.action === 'answer' ? answerWord(phone, step.wordId, step.isCorrect) : undefined;
    if (step.action === 'sign-in') {
      await phone.accountStore.signIn({ method: 'password', email, password: TEST_PASSWORD }).catch(noop);
    } else if (step.action !== 'answer') {
      await syncStore[step.action]();
    }
    const isSaved = await learnerStore.flush();
    fault = { fault: 'none', faultIndex: 0 };
    if (step.fault === 'restart') {
      storage.remainingWriteCount = 0;
      Object.assign(phone, await openPhone({ ...faultyServices, storage: createMemoryStorage(storage.values) }));
      await phone.accountStore.followAuthUser();
    }
    return id === undefined ? undefined : { id, xp: step.isCorrect ? 10 : 2, isSaved };
  }

  return Object.assign(phone, { runStep });
}

test(
  'three phones converge through outages, lost replies, restarts and wrong clocks, and count every answer once',
  async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }), async (steps) => {
      const observer = await createAccount();
      const phones = await Promise.all([0, 1, 2].map(() => createFaultyPhone(observer.email)));
      const answers = [];
      for (const step of steps) {
        const answer = await phones[step.phoneIndex]?.runStep(step);
        answers.push(...(answer ? [answer] : []));
      }
      for (const { accountStore } of phones) {
        await accountStore.signIn({ method: 'password', email: observer.email, password: TEST_PASSWORD });
      }
      await syncPhones(...phones, ...phones, observer);

      // An answer that a restart interrupted may be missing, but then its XP is missing too.
      const remoteIds = await listRemoteIds(observer, 'attempts');
      const keptAnswers = answers.filter((answer) => answer.isSaved || remoteIds.includes(answer.id));
      expect(remoteIds).toEqual(keptAnswers.map((answer) => answer.id).sort());
      for (const phone of phones) {
        expect(getTotalXp(phone)).toBe(sumBy(keptAnswers, (answer) => answer.xp));
        expect(sortBy(getLearner(phone).cards.getAll(), ['id'])).toEqual(
          sortBy(getLearner(observer).cards.getAll(), ['id']),
        );
        expect(phone.accountStore.getState().syncStore.getState().status).toBe('synced');
      }
    });

    await fc.assert(property, { seed: 6, numRuns: RUN_COUNT, endOnFailure: true });
  },
  RUN_COUNT * 30_000,
);
