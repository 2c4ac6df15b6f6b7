import type { Page } from 'playwright-core';

import { openTab, press } from '@/scripts/browser/browser';

import { EMAIL, routeServer } from '../routed-account';
import { SCREENSHOT_TIME, seedExperiencedLearner, type Scenario } from '../scenario';

const SHARE_SLUG = 'k7Qm2xVb9TfR4wLc8NpZ3d';

async function createAccount(page: Page): Promise<void> {
  await routeServer(page);
  await openTab(page, 'Settings');
  await press(page, /^Sign in/);
  await page.getByLabel('Email', { exact: true }).fill(EMAIL);
  await page.getByLabel('Password', { exact: true }).fill('a-new-password');
  await press(page, 'Create account');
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
      // Left unanswered, so that the development inbox does not cover the screen.
      await page.route(/oobCodes/, () => {});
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
      await createAccount(page);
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
      await routeServer(page, SCREENSHOT_TIME.getTime());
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
      await capture('account-offline');
      await press(page, /^Reset my progress/);
      await capture('reset-offline');
      await press(page, 'Cancel');
      await press(page, 'Sign out');
      await capture('sign-out-offline');
      await press(page, 'Sign out');
      await page.getByText("You're signed out").waitFor();
      await capture('signed-out');
    },
  },
  'share-link': {
    seed: seedExperiencedLearner(),
    async run(page, capture) {
      await createAccount(page);
      await page.getByText("You're signed in").waitFor({ state: 'hidden' });
      await openTab(page, 'Progress');
      await press(page, 'Share');
      await page.getByText('Share image only').scrollIntoViewIfNeeded();
      await capture('share-without-link');
      await page.route(/setProfileSharing/, (route) => route.abort());
      await press(page, 'Share card');
      await page.getByText("Couldn't create your link").waitFor();
      await capture('share-failed');
      await page.context().setOffline(true);
      await page.getByText("You're offline").scrollIntoViewIfNeeded();
      await capture('share-offline');
      // A successful sync would replace the slug with the routed account's, which has none.
      await page.route(/documents:batchGet/, (route) => route.abort());
      await page.route(/setProfileSharing/, (route) => route.fulfill({ json: { result: { shareSlug: SHARE_SLUG } } }));
      await page.context().setOffline(false);
      await press(page, 'Share link');
      await page.getByText('Turn off link').waitFor();
      await press(page, 'Back');
      await press(page, 'Share');
      await page.getByText('Turn off link').scrollIntoViewIfNeeded();
      await capture('share-with-link');
      await press(page, 'Turn off link');
      await capture('share-turn-off');
    },
  },
};
