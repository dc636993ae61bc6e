import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';

import { scaleText, setFontScale } from './font-scale';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const PHONE = { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  light: { ...PHONE, colorScheme: 'light', fontScale: 1 },
  dark: { ...PHONE, colorScheme: 'dark', fontScale: 1 },
  'light-small': { ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  'dark-small': { ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  'large-text': { ...PHONE, colorScheme: 'light', fontScale: 2 },
  'large-text-small': { ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
} as const;

type Variant = (typeof VARIANTS)[keyof typeof VARIANTS];

// A spinner or a skeleton never comes to rest.
const MAX_CAPTURE_COUNT = 4;

async function applyVariant(page: Page, session: CDPSession, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await setFontScale(page, variant.fontScale);
}

/** Captures until two consecutive images are equal, so that layout and animations have ended. */
async function captureStableImage(page: Page, fontScale: number): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    const previousImage = image;
    await scaleText(page, fontScale);
    image = await page.screenshot();
    if (image.equals(previousImage)) break;
  }
  return image;
}

/**
 * Writes screenshots/NAME-VARIANT.png for each of `VARIANTS`, or for those that the comma-separated
 * `SCREENSHOT_VARIANTS` lists. `name` may include a directory.
 */
export async function captureScreenshots(page: Page, name: string): Promise<void> {
  const basePath = path.join(ROOT_DIRECTORY, 'screenshots', name);
  await mkdir(path.dirname(basePath), { recursive: true });
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  // The session stays attached: detaching it resets the page's offline emulation.
  const session = await page.context().newCDPSession(page);

  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    if (!selectedNames.includes(variantName)) continue;
    await applyVariant(page, session, variant);
    const image = await captureStableImage(page, variant.fontScale);
    await writeFile(`${basePath}-${variantName}.png`, image);
  }
  await applyVariant(page, session, VARIANTS.light);
  await scaleText(page, 1);
}
