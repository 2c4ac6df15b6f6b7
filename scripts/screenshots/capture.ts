import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';
import { z } from 'zod';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { createTestServices } from '@/dev/testing/test-services';
import type { Edits } from '@/domain/learner/learner';
import { launchBrowser, openApp } from '@/scripts/browser/browser';
import { startPreviewServer } from '@/scripts/browser/preview-server';
import { openLearnerStore } from '@/stores/learner-store';

import { scaleText } from './scale-text';
import { SCREENSHOT_TIME, type Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const LAYOUT_SETTLE_MS = 300;
/** A list that mounts rows on demand has no end. */
const MAX_EXTRA_HEIGHT = 2600;

const SIZES = {
  phone: { width: 390, height: 844, textScale: 1 },
  small: { width: 320, height: 568, textScale: 1 },
  'large-text': { width: 390, height: 844, textScale: MAX_FONT_SCALE },
  tablet: { width: 834, height: 1112, textScale: 1 },
  // These two grow to show the whole of a screen that scrolls.
  tall: { width: 390, height: 1700, textScale: 1, canGrow: true },
  'large-text-tall': { width: 390, height: 2600, textScale: MAX_FONT_SCALE, canGrow: true },
};

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { sizes: { type: 'string', default: 'phone' }, output: { type: 'string', default: 'screenshots' } },
});
const sizeNames = z.array(z.enum(Object.keys(SIZES) as (keyof typeof SIZES)[])).parse(values.sizes.split(','));

async function captureAll(): Promise<void> {
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const [id, scenario] of await loadScenarios()) {
      const page = await openApp(browser, {
        url: server.url,
        now: SCREENSHOT_TIME,
        storedValues: await store(scenario.seed),
      });
      page.on('pageerror', (error) => {
        console.error(`${id}: ${error.message}`);
        process.exitCode = 1;
      });
      await scenario
        .run(page, (name) => capture(page, `${id.split('/')[0]}/${name}`))
        .catch(async (error: unknown) => {
          console.error(`Scenario "${id}" failed`, error);
          process.exitCode = 1;
          await page.screenshot({ path: path.join(values.output, `${id}.failed.png`) });
        });
      await page.context().close();
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

/** A scenario's id is `<file>/<key>`; an argument selects a file or one scenario. */
async function loadScenarios(): Promise<[string, Scenario][]> {
  const isSelected = (id: string) =>
    filters.length === 0 || filters.some((filter) => [id, id.split('/')[0]].includes(filter));
  const groups = readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => path.parse(fileName).name)
    .filter((group) => filters.length === 0 || filters.some((filter) => filter.split('/')[0] === group));
  const entries: [string, Scenario][] = [];
  for (const group of groups) {
    const { scenarios }: { scenarios: Record<string, Scenario> } = await import(
      path.join(SCENARIO_DIRECTORY, `${group}.ts`)
    );
    entries.push(
      ...Object.entries(scenarios).map(([key, scenario]): [string, Scenario] => [`${group}/${key}`, scenario]),
    );
  }
  return entries.filter(([id]) => isSelected(id));
}

async function store(seed: Edits | undefined): Promise<Map<string, string>> {
  const services = createTestServices({ getNow: () => SCREENSHOT_TIME });
  const learnerStore = await openLearnerStore(services, null);
  learnerStore.edit(seed ?? {});
  await learnerStore.flush();
  return services.storage.values;
}

async function capture(page: Page, name: string): Promise<void> {
  await page.addStyleTag({ content: ':focus-visible { outline: none }' });
  await waitUntilRendered(page);
  for (const sizeName of sizeNames) {
    const { width, height, textScale, canGrow } = { canGrow: false, ...SIZES[sizeName] };
    await page.setViewportSize({ width, height });
    if (canGrow) {
      await scaleText(page, textScale);
      await page.setViewportSize({ width, height: height + Math.min(await measureOverflow(page), MAX_EXTRA_HEIGHT) });
    }
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilRendered(page);
      await scaleText(page, textScale);
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      // A list mounts more rows after a resize.
      await scaleText(page, textScale);
      await page.screenshot({ path: path.join(values.output, `${name}.${sizeName}.${colorScheme}.png`) });
    }
    await scaleText(page, 1);
  }
  await page.setViewportSize(SIZES.phone);
  console.log(name);
}

/** Returns how many pixels of content the scroll view at the center of the window hides. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

/** A background task runs once React has no deferred content left to render. */
async function waitUntilRendered(page: Page): Promise<void> {
  await page.evaluate(() => scheduler.postTask(() => {}, { priority: 'background' }));
}

void captureAll();
