import { addMinutes, subSeconds } from 'date-fns';
import { range, sumBy } from 'es-toolkit';

import { createAccount, joinAccount, openPhone } from '@/dev/testing/emulator-phone';
import { createCard, createStat } from '@/dev/testing/fixtures';
import { getLearner, getTotalXp, syncPhones, type OpenPhone } from '@/dev/testing/phone-actions';
import { getUserReference } from '@/functions/src/user-data';

/** Commits a statistic now, for a request that the server received at `syncedAt`. */
async function commitStat(uid: string, id: string, syncedAt: Date): Promise<void> {
  const stat = { ...createStat('2027-01-11', { id, xp: 10 }), epoch: 0, updatedAt: 1, syncedAt };
  await getUserReference(uid).collection('dailyStats').doc(id).set(stat);
}

async function countPulledDocuments(phone: OpenPhone): Promise<number> {
  const readPage = jest.spyOn(phone.services.remoteDatabase, 'readPage');
  await syncPhones(phone);
  const pages = await Promise.all(readPage.mock.results.map((result) => result.value));
  readPage.mockRestore();
  return sumBy(pages, (page) => page.documents.length);
}

test('pulls a document that commits after one with a later syncedAt, whatever the device clock says', async () => {
  const phone = await createAccount();
  phone.services.setNow(new Date('2040-01-01T09:00:00'));
  await commitStat(phone.uid, 'fast', new Date());
  await syncPhones(phone, phone);

  await commitStat(phone.uid, 'slow', subSeconds(new Date(), 200));
  const restartedPhone = await openPhone(phone.services);
  await syncPhones(restartedPhone);

  expect(getTotalXp(restartedPhone)).toBe(20);
});

test('reads again only the documents within the commit window', async () => {
  const phone = await createAccount();
  await commitStat(phone.uid, 'settled', subSeconds(new Date(), 400));
  await commitStat(phone.uid, 'recent', new Date());

  expect([await countPulledDocuments(phone), await countPulledDocuments(phone)]).toEqual([2, 1]);
  expect(getTotalXp(phone)).toBe(20);
});

test('pulls more cards than fit a page, and nothing once they have settled', async () => {
  const first = await createAccount({ cards: range(1_050).map((index) => createCard({ id: `word-${index}` })) });
  const second = await joinAccount(first.email);
  expect(getLearner(second).cards.getAll()).toHaveLength(1_050);

  second.services.remoteDatabase.readServerTime = async () => addMinutes(new Date(), 6);
  await syncPhones(second);

  expect(await countPulledDocuments(second)).toBe(0);
});
