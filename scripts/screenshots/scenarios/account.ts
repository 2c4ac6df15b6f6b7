import type { Page } from 'playwright-core';

import { DEFAULT_SETTINGS } from '@/domain/learner/settings';
import { emulators } from '@/firebase.json';
import { openTab, press } from '@/scripts/browser/browser';

import { SCREENSHOT_TIME, seedExperiencedLearner, type Scenario } from '../scenario';

const EMAIL = 'mei.lindqvist@example.com';
const UID = 'screenshot-user';

/** Answers the app's requests in place of the emulators, for an account that has nothing new. */
async function routeServer(page: Page): Promise<void> {
  const claims = Buffer.from(JSON.stringify({ sub: UID, iat: 0, exp: 3600 })).toString('base64url');
  const session = { localId: UID, idToken: `e30.${claims}.`, refreshToken: 'token', expiresIn: '3600' };
  const user = {
    ...DEFAULT_SETTINGS,
    isOnboarded: true,
    displayName: 'Mei',
    authId: UID,
    email: EMAIL,
    createdAt: 0,
    progressEpoch: 0,
    deletionRequestedAt: null,
    isErasing: false,
  };
  const time = SCREENSHOT_TIME.toISOString();
  const name = `projects/demo-dengke/databases/(default)/documents/users/${UID}`;
  const fields = Object.fromEntries(Object.entries(user).map(([key, value]) => [key, encodeValue(value)]));
  const replies: [RegExp, unknown][] = [
    [new RegExp(`:${emulators.auth.port}/`), { ...session, users: [{ localId: UID, email: EMAIL }] }],
    [/mergeGuest/, { result: { progressEpoch: 0 } }],
    [/requestDeletion/, { result: { deletionRequestedAt: SCREENSHOT_TIME.getTime() } }],
    [/users\/.*:runQuery/, []],
    [/documents:commit/, {}],
    [/documents:batchGet/, [{ found: { name, fields, createTime: time, updateTime: time } }]],
  ];
  for (const [url, json] of replies) {
    await page.route(url, (route) => route.fulfill({ json }));
  }
}

function encodeValue(value: unknown): object {
  const typeNames: Record<string, string> = { string: 'stringValue', number: 'integerValue', boolean: 'booleanValue' };
  return { [typeNames[typeof value] ?? 'nullValue']: value };
}

export const scenarios: Record<string, Scenario> = {
  'sign-in': {
    async run(page, capture) {
      await routeServer(page);
      await press(page, 'Sign in');
      await capture('sign-in');
      await press(page, 'I’m new here', 'radio');
      await press(page, 'Create account');
      await capture('create-errors');
      await press(page, 'I have an account', 'radio');
      await page.getByLabel('Email', { exact: true }).fill(EMAIL);
      await press(page, 'Forgot password?');
      await press(page, 'Send reset link');
      await capture('reset-sent');
      await press(page, 'Back');
      await press(page, 'Email me a link instead');
      await page.route(/sendOobCode/, (route) => route.abort());
      await press(page, 'Send link');
      await page.getByRole('alert').waitFor();
      await capture('link-outage');
    },
  },
  'signed-in': {
    seed: seedExperiencedLearner(),
    async run(page, capture) {
      await routeServer(page);
      await openTab(page, 'Settings');
      await page.getByText('About Dengke').scrollIntoViewIfNeeded();
      await capture('settings-guest');
      await press(page, /^Sign in/);
      await page.getByLabel('Email', { exact: true }).fill(EMAIL);
      await page.getByLabel('Password', { exact: true }).fill('correct-horse');
      await press(page, 'Sign in');
      await page.getByText('You’re signed in').waitFor();
      await capture('signed-in');
      await openTab(page, 'Settings');
      await page.getByText('Synced').waitFor();
      await page.getByText('You’re signed in').waitFor({ state: 'hidden' });
      await page.getByText('About Dengke').scrollIntoViewIfNeeded();
      await capture('settings-synced');
      await press(page, 'Delete account');
      await capture('delete');
      await press(page, 'Delete account');
      await page.route(/documents:commit/, (route) => route.abort());
      await press(page, /^Mei/);
      await press(page, /^Display name/);
      await page.getByRole('textbox').fill('Mei Lindqvist-Featherstonehaugh');
      await capture('display-name');
      await press(page, 'Save');
      await page.getByText('Sync failed').last().waitFor();
      await capture('account-deletion-pending');
    },
  },
};
