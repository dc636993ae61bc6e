import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
// A spinner or a skeleton never comes to rest.
const MAX_CAPTURE_COUNT = 5;

/** Captures until two consecutive images are equal, so that layout and animations have ended. */
async function captureStableImage(page: Page): Promise<Buffer> {
  let image = await page.screenshot();
  for (let count = 1; count < MAX_CAPTURE_COUNT; count++) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) break;
  }
  return image;
}

/** Writes screenshots/NAME-{light,dark}{,-small}.png. `name` may include a directory. */
export async function captureScreenshots(page: Page, name: string): Promise<void> {
  const basePath = path.join(ROOT_DIRECTORY, 'screenshots', name);
  await mkdir(path.dirname(basePath), { recursive: true });
  const viewports = { '': PHONE_VIEWPORT, '-small': SMALL_PHONE_VIEWPORT };
  for (const [suffix, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await writeFile(`${basePath}-${colorScheme}${suffix}.png`, await captureStableImage(page));
    }
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
}
