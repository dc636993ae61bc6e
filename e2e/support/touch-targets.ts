import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox', 'textbox'] as const;

/** Describes each visible control that is narrower or lower than `MIN_TARGET_SIZE` points. */
export async function findSmallTouchTargets(page: Page): Promise<string[]> {
  const descriptions = CONTROL_ROLES.map((role) =>
    page.getByRole(role).evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(({ isConnected }) => isConnected)
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => {
            const name = element.ariaLabel ?? element.innerText;
            return `${name}: ${element.offsetWidth} x ${element.offsetHeight}`;
          }),
      MIN_TARGET_SIZE,
    ),
  );
  return (await Promise.all(descriptions)).flat();
}
