import { launchApp } from './app-driver';
import { createAccount, createPhone, type AccountSeed, type SignedInPhone } from './emulator-phone';

/** Launches the app signed in to a new account on the emulators, which already has the records of `seed`. */
export async function launchWithAccount(
  seed: AccountSeed = {},
  phone = createPhone(),
): Promise<Omit<SignedInPhone, 'accountStore'>> {
  const { accountStore, ...account } = await createAccount(seed, phone);
  await accountStore.getState().learnerStore.close();
  await launchApp(phone);
  return account;
}
