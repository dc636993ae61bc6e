import type { Locator, Page } from '@playwright/test';

import type { ScriptedSpeech } from '@/dev/services/scripted-speech';

import { startTouch, type Touch } from './gestures';

/** A shorter press is a tap, which leaves the microphone on. */
const HOLD_DURATION_MS = 400;

type SpeechPermission = Parameters<ScriptedSpeech['setPermission']>[0];

export async function hearPhrase(page: Page, text: string, { isFinal = true } = {}): Promise<void> {
  await page.waitForFunction(() => topcardSpeech.isListening());
  await page.evaluate((phrase) => topcardSpeech.hearPhrase(...phrase), [text, isFinal] as const);
}

/** Resolves once `button` has been down long enough to count as held. */
export async function holdToTalk(button: Locator): Promise<Touch> {
  const touch = await startTouch(button);
  await button.page().waitForFunction(() => topcardSpeech.isListening());
  const heldAt = await button.page().evaluate((ms) => Date.now() + ms, HOLD_DURATION_MS);
  await button.page().waitForFunction((time) => Date.now() >= time, heldAt);
  return touch;
}

/** Holds `button`, says each phrase and lets go. */
export async function dictate(button: Locator, ...phrases: string[]): Promise<void> {
  const touch = await holdToTalk(button);
  for (const phrase of phrases) await hearPhrase(button.page(), phrase);
  await touch.release();
}

/** Lasts until the app restarts. */
export async function setMicrophonePermission(page: Page, permission: SpeechPermission) {
  await page.evaluate((value) => topcardSpeech.setPermission(value), permission);
}
