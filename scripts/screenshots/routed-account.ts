import { isPlainObject, mapValues } from 'es-toolkit';
import type { Page } from 'playwright-core';

import { DEFAULT_SETTINGS } from '@/domain/learner/settings';
import { emulators } from '@/firebase.json';
import { press } from '@/scripts/browser/browser';

import { SCREENSHOT_TIME } from './scenario';

export const EMAIL = 'mei.lindqvist@example.com';
const UID = 'screenshot-user';

/** Answers the app's requests in place of the emulators, for an account that has nothing new. */
export async function routeServer(page: Page, deletionRequestedAt: number | null = null): Promise<void> {
  const claims = Buffer.from(JSON.stringify({ sub: UID, iat: 1, auth_time: 1, exp: 3601 })).toString('base64url');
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
    deletionRequestedAt,
    isErasing: false,
  };
  const replies: [RegExp, unknown][] = [
    [new RegExp(`:${emulators.auth.port}/`), { ...session, users: [{ localId: UID, email: EMAIL }] }],
    [/securetoken/, { access_token: session.idToken, refresh_token: 'token', expires_in: '3600' }],
    [/mergeGuest/, { result: { progressEpoch: 0 } }],
    [/requestDeletion/, { result: { deletionRequestedAt: SCREENSHOT_TIME.getTime() } }],
    [/users\/.*:runQuery/, []],
    [/documents:commit/, {}],
    [/documents:batchGet/, [{ found: encodeDocument(`users/${UID}`, user) }]],
  ];
  for (const [url, json] of replies) {
    await page.route(url, (route) => route.fulfill({ json }));
  }
}

/** Returns the document at `path` as Firestore's REST API sends it. */
export function encodeDocument(path: string, data: Record<string, unknown>): object {
  const time = SCREENSHOT_TIME.toISOString();
  const name = `projects/demo-dengke/databases/(default)/documents/${path}`;
  return { name, fields: mapValues(data, encodeValue), createTime: time, updateTime: time };
}

function encodeValue(value: unknown): object {
  if (isPlainObject(value)) {
    return { mapValue: { fields: mapValues(value, encodeValue) } };
  }
  const typeNames: Record<string, string> = { string: 'stringValue', number: 'integerValue', boolean: 'booleanValue' };
  return { [typeNames[typeof value] ?? 'nullValue']: value };
}

export async function signInFromSettings(page: Page): Promise<void> {
  await press(page, /^Sign in/);
  await page.getByLabel('Email', { exact: true }).fill(EMAIL);
  await page.getByLabel('Password', { exact: true }).fill('correct-horse');
  await press(page, 'Sign in');
  await page.getByText("You're signed in").waitFor();
}
