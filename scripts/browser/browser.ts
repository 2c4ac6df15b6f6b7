import { execFileSync } from 'node:child_process';

import { chromium, type Browser, type Page } from 'playwright-core';

/** The first load waits for Metro to bundle the app. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 20_000;

/** Starts the Chromium at `CHROMIUM_PATH`, or the one on `PATH`. */
export function launchBrowser(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

type OpenOptions = { url: string; now?: Date; storedValues?: Map<string, string> };

/** Opens the app in a fresh profile at phone size, with a clock that starts at `now` when that is given. */
export async function openApp(browser: Browser, { url, now, storedValues }: OpenOptions): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  // Playwright's `storageState` drops values on a busy machine.
  await context.addInitScript(
    (entries) => {
      if (localStorage.length === 0) {
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    [...(storedValues ?? [])],
  );
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  // Keeps Metro's hot reload from restarting the app when a file changes during the run.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  if (now) {
    await page.clock.setSystemTime(now);
  }
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await page.getByRole('button').first().waitFor({ timeout: LOAD_TIMEOUT_MS });
  return page;
}

/** Clicks the last visible control with this name, which is the one on top where a sheet or a modal covers another. */
export async function press(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).filter({ visible: true }).last().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByLabel(`${name} tab`).click();
}
