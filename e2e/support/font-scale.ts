/** Emulates the phone's text-size setting, which react-native-web ignores. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { WEB_BUILD_DIRECTORY } from './export-web-build';

/** The part of a React fiber that leads from a DOM node to its Text or TextInput props. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Serves the bundle with a variable in place of the constant `fontScale` of `Dimensions`. */
export async function installFontScale(page: Page): Promise<void> {
  await page.route('**/_expo/static/js/web/*.js', async (route) => {
    const { pathname } = new URL(route.request().url());
    const source = await readFile(path.join(WEB_BUILD_DIRECTORY, pathname), 'utf8');
    await route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: source.replaceAll('fontScale: 1,', 'fontScale: globalThis.fontScale ?? 1,'),
    });
  });
}

/** Sets the value that `useWindowDimensions` returns. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((value) => {
    Object.assign(globalThis, { fontScale: value });
    visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

/** Scales the text now in the page, up to each element's `maxFontSizeMultiplier`. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    document.getElementById('scaled-text')?.remove();
    if (scale === 1) return;

    const elements = document.querySelectorAll<HTMLElement>('[dir=auto]');
    const rules = Array.from(elements, (element, index) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      const hostFiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
      let multiplier = scale;
      for (let fiber = hostFiber; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) multiplier = 1;
        multiplier = Math.min(multiplier, fiber.memoizedProps?.maxFontSizeMultiplier ?? scale);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      // A line height of `normal` makes its declaration invalid, and already follows the size.
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: calc(${lineHeight} * ${multiplier}) !important;
      }`;
    });
    const style = Object.assign(document.createElement('style'), { id: 'scaled-text' });
    style.textContent = rules.join('\n');
    document.head.append(style);
  }, fontScale);
}
