import { signInWithoutServer } from '@/dev/testing/memory-account';
import { answerWord } from '@/dev/testing/phone-actions';
import { createTestServices } from '@/dev/testing/test-services';
import { openAccountStore } from '@/stores/account/account-store';

import { startSyncSchedule } from './sync-schedule';

async function startPhone(isOnline = true) {
  const services = await signInWithoutServer(createTestServices());
  services.setOnline(isOnline);
  const readUser = jest.spyOn(services.remoteDatabase, 'readUser');
  const accountStore = await openAccountStore(services);
  const { learnerStore, syncStore } = accountStore.getState();
  startSyncSchedule(services.network, learnerStore, syncStore);
  await jest.advanceTimersByTimeAsync(0);
  return { services, accountStore, syncStore, readUser, getStatus: () => syncStore.getState().status };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pushes an answer after a second, without a pull', async () => {
  const phone = await startPhone();

  answerWord(phone, 'a');
  expect(phone.getStatus()).toBe('waiting');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(phone.getStatus()).toBe('synced');
  expect(phone.readUser).toHaveBeenCalledTimes(1);
});

test('syncs on reconnect, and not before', async () => {
  const phone = await startPhone(false);
  expect(phone.readUser).not.toHaveBeenCalled();

  phone.services.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getStatus()).toBe('synced');
});

test('retries a failing sync after 2, 4, 8 and 16 seconds', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const phone = await startPhone();
  phone.readUser.mockClear().mockRejectedValue(new Error('Outage'));

  await phone.syncStore.requestSync();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.getStatus()).toBe('failed');
  expect(phone.readUser).toHaveBeenCalledTimes(5);
});
