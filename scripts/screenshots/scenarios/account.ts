import type { Page } from 'playwright-core';

import { DEFAULT_SETTINGS } from '@/domain/learner/settings';
import { emulators } from '@/firebase.json';
import { openTab, press } from '@/scripts/browser/browser';

import { SCREENSHOT_TIME, seedExperiencedLearner, type Scenario } from '../scenario';

const EMAIL = 'mei.lindqvist@example.com';
const SHARE_SLUG = 'k7Qm2xVb9TfR4wLc8NpZ3d';
const UID = 'screenshot-user';

/** Answers the app's requests in place of the emulators, for an account that has nothing new. */
async function routeServer(page: Page, userFields: object = {}): Promise<void> {
  const claims = Buffer.from(JSON.stringify({ sub: UID, iat: 0, exp: 3600 })).toString('base64url');
  const session = { localId: UID, idToken: `e30.${claims}.`, refreshToken: 'token', expiresIn: '3600' };
  const user = {
    ...DEFAULT_SETTINGS,
    isOnboarded: true,
    currentLevel: 3,
    displayName: 'Mei',
    authId: UID,
    email: EMAIL,
    createdAt: 0,
    progressEpoch: 0,
    deletionRequestedAt: null,
    isErasing: false,
    ...userFields,
  };
  const time = SCREENSHOT_TIME.toISOString();
  const name = `projects/demo-dengke/databases/(default)/documents/users/${UID}`;
  const fields = Object.fromEntries(Object.entries(user).map(([key, value]) => [key, encodeValue(value)]));
  const replies: [RegExp, unknown][] = [
    [new RegExp(`:${emulators.auth.port}/`), { ...session, users: [{ localId: UID, email: EMAIL }] }],
    [/setProfileSharing/, { result: { shareSlug: null } }],
    [/mergeGuest/, { result: { progressEpoch: 0 } }],
    [/requestDeletion/, { result: { deletionRequestedAt: SCREENSHOT_TIME.getTime() } }],
    [/users\/.*:runQuery/, []],
    [/documents:commit/, {}],
    [/documents:batchGet/, [{ found: { name, fields, createTime: time, updateTime: time } }]],
  ];
  for (const [url, json] of replies) {
    await page.route(url, (route) => route.fulfill({ json }));
  }
  // Left unanswered, so that the development inbox does not cover the screen.
  await page.route(/oobCodes/, () => {});
}

function encodeValue(value: unknown): object {
  const typeNames: Record<string, string> = { string: 'stringValue', number: 'integerValue', boolean: 'booleanValue' };
  return { [typeNames[typeof value] ?? 'nullValue']: value };
}

async function signInFromSettings(page: Page): Promise<void> {
  await press(page, /^Sign in/);
  await page.getByLabel('Email', { exact: true }).fill(EMAIL);
  await page.getByLabel('Password', { exact: true }).fill('correct-horse');
  await press(page, 'Sign in');
  await page.getByText("You're signed in").waitFor();
}

export const scenarios: Record<string, Scenario> = {
  'sign-in': {
    async run(page, capture) {
      await routeServer(page);
      await press(page, 'Sign in');
      await capture('sign-in');
      await press(page, "I'm new here", 'radio');
      await press(page, 'Create account');
      await capture('create-errors');
      await press(page, 'I have an account', 'radio');
      await page.getByLabel('Email', { exact: true }).fill(EMAIL);
      await press(page, 'Forgot password?');
      await press(page, 'Send reset link');
      await capture('reset-sent');
      await press(page, 'Back');
      await press(page, 'Email me a link instead');
      await press(page, 'Send link');
      await capture('link-sent');
      await press(page, 'Send a new link');
      await page.route(/sendOobCode/, (route) => route.abort());
      await press(page, 'Send link');
      await page.getByRole('alert').waitFor();
      await capture('link-outage');
      await press(page, 'Back');
      await page.context().setOffline(true);
      await page.getByText("You're offline").waitFor();
      await capture('sign-in-offline');
    },
  },
  'signed-in': {
    seed: seedExperiencedLearner(),
    async run(page, capture) {
      await routeServer(page);
      await openTab(page, 'Settings');
      await signInFromSettings(page);
      await capture('signed-in');
      await openTab(page, 'Settings');
      await page.getByText('Synced').waitFor();
      await page.getByText("You're signed in").waitFor({ state: 'hidden' });
      await capture('settings-synced');
      await press(page, 'Sign out');
      await capture('sign-out');
      await press(page, 'Cancel');
      await press(page, /^Reset my progress/);
      await capture('reset');
      await press(page, 'Cancel');
      await press(page, 'Delete account');
      await capture('delete');
      await routeServer(page, { deletionRequestedAt: SCREENSHOT_TIME.getTime() });
      await press(page, 'Delete account');
      await page.getByText('Keep my account').waitFor();
      await capture('settings-deletion-pending');
      await page.route(/documents:commit/, (route) => route.abort());
      await press(page, /^Mei/);
      await press(page, /^Display name/);
      await page.getByRole('textbox').fill('Mei Lindqvist-Featherstonehaugh');
      await capture('display-name');
      await press(page, 'Save');
      await page.getByText('Sync failed').last().waitFor();
      await capture('account-deletion-pending');
      await page.context().setOffline(true);
      await page.getByText('Offline', { exact: true }).last().waitFor();
      await press(page, 'Keep my account');
      await capture('account-offline');
    },
  },
  'share-link': {
    seed: seedExperiencedLearner(),
    async run(page, capture) {
      await routeServer(page, { shareSlug: SHARE_SLUG });
      await openTab(page, 'Settings');
      await signInFromSettings(page);
      await page.getByText("You're signed in").waitFor({ state: 'hidden' });
      await openTab(page, 'Progress');
      await press(page, 'Share');
      await page.getByText('Turn off link').scrollIntoViewIfNeeded();
      await capture('share-with-link');
      await press(page, 'Turn off link');
      await capture('share-turn-off');
      await routeServer(page);
      await press(page, 'Turn off link');
      await page.getByText('Share image only').scrollIntoViewIfNeeded();
      await capture('share-without-link');
      await page.route(/setProfileSharing/, (route) => route.abort());
      await press(page, 'Share card');
      await page.getByText("Couldn't create your link").waitFor();
      await capture('share-failed');
      await page.context().setOffline(true);
      await page.getByText("You're offline").scrollIntoViewIfNeeded();
      await capture('share-offline');
    },
  },
};
