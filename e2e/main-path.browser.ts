import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { launchBrowser, openApp, press } from '@/scripts/browser/browser';
import { startPreviewServer } from '@/scripts/browser/preview-server';
import { runMain } from '@/scripts/dev/processes';

/** Takes the first option, or the first word tile, of whatever the player shows until the summary appears. */
async function playEpisode(page: Page): Promise<void> {
  const player = page.getByRole('dialog');
  const summary = player.getByText('Episode complete');
  const forwardButton = player.getByRole('button', { name: /^(Got it|Next)$/ });
  const option = player.getByRole('radio').first();
  const tile = player.getByRole('button', { name: /^Add / }).first();
  const field = player.getByLabel('Your answer');
  while (!(await summary.isVisible())) {
    await summary.or(forwardButton).or(option).or(tile).or(field).first().waitFor();
    if (await forwardButton.isVisible()) {
      await forwardButton.click();
    } else if (await option.isVisible()) {
      await option.click();
      await forwardButton.waitFor();
    } else if (!(await summary.isVisible())) {
      await ((await tile.isVisible()) ? tile.click() : field.fill('好'));
      await press(page, 'Check');
      await forwardButton.waitFor();
    }
  }
}

async function testMainPath(): Promise<void> {
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    const page = await openApp(browser, { url: server.url, now: new Date('2027-01-11T20:00:00') });
    await press(page, 'Choose level');
    await press(page, 'Start at HSK 1');
    await press(page, 'Start');
    await playEpisode(page);
    await press(page, 'Done');

    await page.clock.setSystemTime(new Date('2027-01-12T08:00:00'));
    await page.reload();

    assert.match(await page.getByText(/reviews? ·/).innerText(), /^5\sreviews · 5\snew · 2\sexam items$/);
    console.log('PASS browser: a first episode leads to reviews on the next day');
  } finally {
    await browser.close();
    server.stop();
  }
}

runMain(testMainPath);
