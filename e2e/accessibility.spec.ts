import type { Page } from '@playwright/test';

import { expect, holdUntilVisible, swipeCard, test } from './support';
import { buildFlightEmail, buildInviteEmail } from './support/plans';
import { getTopCard, openTodosSegment } from './support/stack';
import { findSmallTouchTargets } from './support/touch-targets';

async function expectLargeTargets(page: Page): Promise<void> {
  expect(await findSmallTouchTargets(page)).toEqual([]);
}

test.describe('on a 320-point phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ app, mailbox, page }) => {
    await mailbox.deliverAll([buildInviteEmail(), buildFlightEmail()]);
    await app.signIn(mailbox);
    await expect(getTopCard(page)).toBeVisible();
  });

  test('the Stack and its toast have 44-point targets', async ({ page }) => {
    await swipeCard(getTopCard(page), 'left');
    await expect(page.getByTestId('toast')).toBeVisible();

    await expectLargeTargets(page);
  });

  test('the List and its menu have 44-point targets', async ({ page }) => {
    await page.getByRole('button', { name: 'Show as a list' }).tap();
    await holdUntilVisible(page.getByTestId('mail-row').first(), page.getByTestId('card-menu'));

    await expectLargeTargets(page);
  });

  test('Todos have 44-point targets', async ({ page }) => {
    await swipeCard(getTopCard(page), 'left');
    await openTodosSegment(page, 'Later');
    await expect(page.getByTestId('scheduled-row')).toBeVisible();

    await expectLargeTargets(page);
  });

  test('Plans have 44-point targets', async ({ page }) => {
    await page.getByRole('tab', { name: 'Plans' }).tap();
    await expect(page.getByTestId('plan')).toHaveCount(2);

    await expectLargeTargets(page);
  });

  test('an account’s settings have 44-point targets', async ({ mailbox, page }) => {
    await page.getByRole('button', { name: 'Settings' }).tap();
    await page.getByRole('button', { name: mailbox.address }).tap();
    await expect(page.getByRole('radiogroup', { name: 'Colour' })).toBeVisible();

    await expectLargeTargets(page);
  });
});

test('an invite’s answers fit on a small card', async ({ app, mailbox, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await mailbox.deliver(buildInviteEmail());

  await app.signIn(mailbox);

  await expect(getTopCard(page).getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
});
