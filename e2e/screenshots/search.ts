import { captureScreenshots, expect, test } from '../support';
import { askQuestion, getSearchField, openSearch } from '../support/search';
import { hearPhrase, setMicrophonePermission } from '../support/speech';

test('answers', async ({ app, google, page }) => {
  await app.signIn(await google.loadDemoMailboxes());
  await openSearch(page);
  await captureScreenshots(page, 'search/examples');

  await getSearchField(page).fill('when is my flight to Lis');
  await expect(page.getByText('Get an answer')).toBeVisible();
  await captureScreenshots(page, 'search/typing-question');

  await askQuestion(page, 'When is my flight to Lisbon?');
  await expect(page.getByTestId('citations')).toBeVisible();
  await captureScreenshots(page, 'search/answer');

  await askQuestion(page, 'What did Priya say about the budget?');
  await expect(page.getByText('Closest passage')).toBeVisible();
  await captureScreenshots(page, 'search/passage');

  await askQuestion(page, 'What is my passport number?');
  await page.getByRole('switch').click();
  await expect(page.getByText(/Looking again at/)).toBeVisible();
  await captureScreenshots(page, 'search/no-answer');

  await app.advanceClock({ minutes: 10 });
  await expect(page.getByTestId('follow-up-outcome')).toBeVisible();
  await captureScreenshots(page, 'search/looked-again');

  await getSearchField(page).fill('');
  await captureScreenshots(page, 'search/recent');
});

test('keywords and their failures', async ({ app, google, page }) => {
  const [work, personal] = await google.loadDemoMailboxes();
  await app.signIn([work, personal]);
  await openSearch(page);

  await askQuestion(page, 'qwertyuiop');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreenshots(page, 'search/no-matches');

  await personal.injectFault({ method: 'messages.list', count: null });
  await askQuestion(page, 'lisbon');
  await expect(page.getByText(/didn’t respond/)).toBeVisible();
  await captureScreenshots(page, 'search/account-failed');

  await getSearchField(page).fill('word '.repeat(70));
  await captureScreenshots(page, 'search/too-long');

  await app.setOffline(true);
  await getSearchField(page).fill('budget');
  await expect(page.getByTestId('matches')).toBeVisible();
  await captureScreenshots(page, 'search/offline');

  await app.setOffline(false);
  await google.setLatency(3);
  await askQuestion(page, 'Where is the offsite?');
  await captureScreenshots(page, 'search/loading');
});

test('voice', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);
  // A stopped clock keeps the silence from ending the dictation between captures.
  await page.clock.install();
  await page.getByRole('button', { name: 'Ask', exact: true }).click();
  await expect(page.getByTestId('live-transcript')).toBeVisible();
  await captureScreenshots(page, 'search/listening');

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 500));
  await hearPhrase(page, 'When is my flight to Lisbon', { isFinal: false });
  await page.clock.runFor(300);
  await captureScreenshots(page, 'search/hearing');

  await page.clock.resume();
  await page.getByRole('button', { name: 'Back' }).click();
  await setMicrophonePermission(page, 'denied');
  await page.getByRole('button', { name: 'Ask', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreenshots(page, 'search/microphone-denied');
});
