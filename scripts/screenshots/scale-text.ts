import type { Page } from 'playwright-core';

type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/**
 * Imitates the phone's text size setting, which a browser lacks, by zooming each text. React Native Web drops the
 * props that limit the scale, so they are read from the React tree. `useWindowDimensions().fontScale` stays 1.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')) {
      const fiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
      const props = [fiber?.return, fiber?.return?.return].map((ancestor) => ancestor?.memoizedProps);
      const limits = props.map((prop) => (prop?.allowFontScaling === false ? 1 : prop?.maxFontSizeMultiplier));
      element.style.zoom = `${Math.min(scale, ...limits.filter((limit) => limit !== undefined))}`;
    }
  }, fontScale);
}
