import { subDays } from 'date-fns';
import { range } from 'es-toolkit';
import { doc, updateDoc } from 'firebase/firestore/lite';

import { createAccount, createPhone, type AccountSeed } from '@/dev/testing/emulator-phone';
import { createStat } from '@/dev/testing/fixtures';
import { TEST_START_TIME } from '@/dev/testing/test-services';
import { toLocalDate } from '@/domain/calendar/local-date';
import { profileSharingReplySchema, type ProfileSharingRequest } from '@/domain/sharing/share-profile';

import { firestore } from './admin';
import { findShareProfile } from './sharing/share-link';
import { getUserReference } from './user-data';

const STREAK_STATS = ['2020-01-09', '2020-01-10'].map((date) => createStat(date, { xp: 30 }));

afterAll(() => firestore.terminate());

async function createSharedAccount(settings: AccountSeed['settings'] = {}, dailyStats = STREAK_STATS) {
  const account = await createAccount({
    settings: { displayName: 'Mei', currentLevel: 3, ...settings },
    dailyStats,
  });
  const setSharing = async (request: ProfileSharingRequest) =>
    profileSharingReplySchema.parse(await account.services.functions.call('setProfileSharing', request)).shareSlug;
  const slug = String(await setSharing({ isEnabled: true, timeZone: 'Asia/Shanghai' }));
  return { ...account, setSharing, slug, link: `${account.services.sharePageUrl}/${slug}` };
}

async function readText(url: string): Promise<string> {
  return (await fetch(url)).text();
}

test('serves only the name, level, XP and the streak, which has lapsed', async () => {
  const { link } = await createSharedAccount();

  expect(await (await fetch(`${link}.json`)).json()).toEqual({ displayName: 'Mei', level: 3, streak: 0, xp: 60 });
});

test('puts no email address or user id in a response, even without a display name', async () => {
  const { link, email, uid } = await createSharedAccount({ displayName: '' });

  for (const response of [await fetch(link), await fetch(`${link}.json`)]) {
    const text = [link, ...response.headers, await response.text()].join();
    expect(text).toContain('A Dengke learner');
    expect(text).not.toMatch(new RegExp(`${email.split('@')[0]}|${uid}`));
  }
});

test('shows markup in a name as text, in the page and its preview tags', async () => {
  const { link } = await createSharedAccount({ displayName: '<img src=x onerror=alert(1)>"&' });

  const html = await readText(link);

  expect(html).toContain('<bdi>&lt;img src=x onerror=alert(1)&gt;&quot;&amp;</bdi>');
  expect(html).toContain('"og:title" content="&lt;img src=x onerror=alert(1)&gt;&quot;&amp; is studying HSK 3"');
  expect(html).not.toContain('<img');
});

test('ends the streak at midnight in the latest time zone of the learner', async () => {
  const { slug, setSharing } = await createSharedAccount();
  const readStreak = async (time: string) => (await findShareProfile(slug, new Date(time)))?.streak;
  expect([await readStreak('2020-01-11T15:59Z'), await readStreak('2020-01-11T16:00Z')]).toEqual([2, 0]);

  await setSharing({ timeZone: 'America/Los_Angeles' });

  expect([await readStreak('2020-01-12T07:59Z'), await readStreak('2020-01-12T08:00Z')]).toEqual([2, 0]);
});

test('shows a streak and XP that reach back beyond the days that it reads', async () => {
  const dailyStats = range(40).map((dayOffset) =>
    createStat(toLocalDate(subDays(TEST_START_TIME, dayOffset)), { xp: 20 }),
  );
  const { slug } = await createSharedAccount({}, dailyStats);

  expect(await findShareProfile(slug, TEST_START_TIME)).toMatchObject({ streak: 40, xp: 800 });
});

test('ignores the statistics of an earlier epoch', async () => {
  const { slug, uid } = await createSharedAccount();

  await getUserReference(uid).update({ progressEpoch: 1 });

  expect(await findShareProfile(slug, new Date())).toMatchObject({ xp: 0 });
});

test('keeps the slug when sharing is enabled again', async () => {
  const { slug, setSharing } = await createSharedAccount();

  expect(await setSharing({ isEnabled: true })).toBe(slug);
});

test('does not revive a revoked link by a time zone update or a new share', async () => {
  const { link, setSharing } = await createSharedAccount();
  await setSharing({ isEnabled: false });

  expect(await setSharing({ timeZone: 'Europe/Berlin' })).toBeNull();
  await setSharing({ isEnabled: true });

  expect((await fetch(link)).status).toBe(404);
});

test('answers 404 from the start of an erasure', async () => {
  const { link, uid } = await createSharedAccount();

  await getUserReference(uid).update({ isErasing: true });
  expect((await fetch(link)).status).toBe(404);

  await getUserReference(uid).delete();
  expect((await fetch(link)).status).toBe(404);
});

test.each(['0123456789abcdef0123', '__name__', ''])('answers a friendly 404 for the slug "%s"', async (slug) => {
  const response = await fetch(`${createPhone().sharePageUrl}/${slug}`);

  expect(response.status).toBe(404);
  expect(await response.text()).toContain('Ask your friend for a new one.');
});

test('serves the preview image', async () => {
  const response = await fetch(`${createPhone().sharePageUrl}/preview.png`);

  expect(response.headers.get('content-type')).toBe('image/png');
});

test('creates no link for a guest', async () => {
  await expect(createPhone().functions.call('setProfileSharing', { isEnabled: true })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test('refuses a slug that the owner writes directly', async () => {
  const { services, uid } = await createAccount();

  await expect(
    updateDoc(doc(services.firebaseClients.firestore, 'users', uid), { shareSlug: 'mine' }),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
