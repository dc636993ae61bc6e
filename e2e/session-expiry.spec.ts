import { buildRequestEmail, expect, swipeCard, test } from './support';
import { grantConsent } from './support/sign-in';
import { expectTopSubject, getTopCard } from './support/stack';

test('a swipe made before the session expired arrives after signing in again', async ({
  app,
  mailbox,
  page,
}) => {
  const message = await mailbox.deliver(buildRequestEmail());
  const api = await app.signIn(mailbox, { preferences: { done_action: 'archive' } });
  await expectTopSubject(page, message.subject);
  await app.setOffline(true);
  await swipeCard(getTopCard(page), 'right');
  await expect(getTopCard(page)).toBeHidden();
  await api.send('DELETE', '/auth/session');
  await app.setOffline(false);

  await grantConsent(page.getByRole('button', { name: 'Continue with Google' }), mailbox);

  await mailbox.expectLabels(message, { absent: ['INBOX'] });
});
