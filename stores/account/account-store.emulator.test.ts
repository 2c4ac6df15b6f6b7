import { range } from 'es-toolkit';

import { createGoogleIdToken, readEmailedLink } from '@/dev/stand-ins/emulator-clients';
import {
  createAccount,
  createUniqueEmail,
  EMULATOR_HOST,
  joinAccount,
  openPhone,
  signIn,
  signUp,
} from '@/dev/testing/emulator-phone';
import { answerWord, getLearner, getStores, getTotalXp, listRemoteIds, syncPhones } from '@/dev/testing/phone-actions';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

describe('signing in', () => {
  test('works with a Google ID token', async () => {
    const phone = await openPhone();
    const email = createUniqueEmail();

    await phone.accountStore.signIn({ method: 'google', idToken: createGoogleIdToken(email) });

    expect(getStores(phone).user?.email).toBe(email);
    expect(getLearner(phone).settings).toMatchObject({ displayName: '', isOnboarded: false });
  });

  test('works with an emailed link', async () => {
    const phone = await openPhone();
    const email = createUniqueEmail();

    await phone.services.auth.sendSignInLink(email);
    await phone.accountStore.signIn({ method: 'link', email, link: await readEmailedLink(EMULATOR_HOST, email) });

    expect(getStores(phone).user?.email).toBe(email);
  });

  test('survives a restart without a network', async () => {
    const { services, uid } = await createAccount();
    services.setOnline(false);

    expect(getStores(await openPhone(services)).learnerStore.accountId).toBe(uid);
  });

  test('leaves the guest untouched when the account cannot be loaded', async () => {
    const phone = await openPhone();
    answerWord(phone, 'a');
    jest.spyOn(phone.services.functions, 'call').mockRejectedValue(new Error('Outage'));

    await expect(signUp(phone)).rejects.toMatchObject({ code: 'account/load-failed' });

    expect(answerWord(phone, 'b')).not.toBe('');
    expect([getStores(phone).user, await phone.services.auth.getUser(), getTotalXp(phone)]).toEqual([null, null, 20]);
  });
});

describe('when the sign-in expires with ten answers queued', () => {
  async function expireWithQueue() {
    const phone = await createAccount();
    range(10).forEach((index) => answerWord(phone, `word-${index}`));
    await phone.services.auth.signOut();
    await phone.accountStore.followAuthUser();
    return phone;
  }

  test('all ten arrive after the next sign-in', async () => {
    const phone = await expireWithQueue();
    expect([getStores(phone).notice, getTotalXp(phone)]).toEqual(['expired', 0]);

    await signIn(phone, phone.email);
    await syncPhones(phone);

    expect(await listRemoteIds(phone, 'attempts')).toHaveLength(10);
    expect(getTotalXp(phone)).toBe(100);
  });

  test('another account neither sends nor shows them', async () => {
    const phone = await expireWithQueue();

    await signUp(phone);
    await syncPhones(phone);

    expect([getTotalXp(phone), getLearner(phone).cards.getAll(), await listRemoteIds(phone, 'attempts')]).toEqual([
      0,
      [],
      [],
    ]);
    expect(await listRemoteIds(await joinAccount(phone.email), 'attempts')).toEqual([]);
  });
});
