import { waitFor } from '@testing-library/react-native';

import { useConnectionHolds } from '@/lib/realtime/connection';
import { publishEvent } from '@/lib/realtime/events';
import type { NotificationPayload } from '@/lib/services/notifications';
import { enqueueAction } from '@/lib/stores/action-queue';
import { useCardsStore } from '@/lib/stores/cards-store';
import { getActions } from '@/lib/stores/queue-store';
import { clearSession } from '@/lib/stores/session-store';
import { readStoredText, setAppState } from '@/test/app-data';
import { buildCard, WORK_ACCOUNT_ID } from '@/test/factories';
import { TEST_NOW } from '@/test/fake-clock';
import { getFakeServices } from '@/test/fake-services';
import { buildCodePayload, buildMailPayload } from '@/test/notification-factories';
import {
  getDisplayedPayloads,
  setServerNotifications,
  setStoredCards,
  signInWithNotifications,
} from '@/test/notification-setup';

import { GRACE_PERIOD_MS } from './background-connection';
import { setInstantNotifications } from './permission';
import { registerBackgroundHandlers, startNotifications } from './start';

const TEN_MINUTES_MS = 600_000;
const EXPIRES_AT = new Date(TEST_NOW.getTime() + TEN_MINUTES_MS);
const CARD_REF = { account_id: WORK_ACCOUNT_ID, thread_id: 'budget', message_id: 'budget-1' };

const getHoldCount = () => useConnectionHolds.getState().holdCount;

describe('with no screen mounted', () => {
  beforeEach(async () => {
    await signInWithNotifications();
    registerBackgroundHandlers();
  });

  test('Done is stored in the queue before the handler resolves', async () => {
    getFakeServices().network.setOnline(false);

    await getFakeServices().notifier.respond({ action: 'done', payload: buildMailPayload() });

    expect(getActions()).toMatchObject([{ kind: 'done', payload: { card: CARD_REF } }]);
    expect(await readStoredText()).toContain(getActions()[0]!.id);
  });

  test('Later queues the next 8:00 and schedules its reminder', async () => {
    const { network, notifier } = getFakeServices();
    network.setOnline(false);
    setStoredCards([buildCard(CARD_REF)]);

    await notifier.respond({ action: 'later', payload: buildMailPayload() });

    const until = new Date(2027, 0, 12, 8).toISOString();
    expect(getActions()).toMatchObject([{ kind: 'later', payload: { until } }]);
    expect(await notifier.getScheduledIds()).toEqual([expect.stringMatching(/^later:/)]);
  });

  test('a response after sign-out queues nothing', async () => {
    await clearSession();

    await getFakeServices().notifier.respond({ action: 'done', payload: buildMailPayload() });

    expect(getActions()).toEqual([]);
  });

  test('the periodic task shows what was missed', async () => {
    setServerNotifications([buildMailPayload()]);
    const [runPeriodicTask] = getFakeServices().background.setPeriodicTask.mock.calls[0]!;

    await runPeriodicTask();

    expect(getDisplayedPayloads()).toHaveLength(1);
  });
});

describe('while the app runs', () => {
  let stopNotifications: () => void;

  beforeEach(async () => {
    await signInWithNotifications();
    stopNotifications = startNotifications();
  });
  afterEach(() => stopNotifications());

  async function pushNotification(payload: NotificationPayload) {
    setServerNotifications([payload]);
    publishEvent('notifications_changed');
    await waitFor(() => expect(getDisplayedPayloads()).toEqual([payload]));
  }

  test('the device keeps one push token across connections', async () => {
    publishEvent('ready');

    const [first, second] = getFakeServices().push.register.mock.calls;
    expect(first).toEqual([expect.any(String)]);
    expect(second).toEqual(first);
  });

  test('handling a card offline removes its notification', async () => {
    await pushNotification(buildMailPayload());
    getFakeServices().network.setOnline(false);

    enqueueAction({ kind: 'done', payload: { card: CARD_REF }, cardRef: CARD_REF, label: '' });

    expect(getDisplayedPayloads()).toEqual([]);
  });

  test('an expired code leaves the notification centre', async () => {
    await pushNotification(buildCodePayload(EXPIRES_AT));

    getFakeServices().clock.advance(TEN_MINUTES_MS);

    expect(getDisplayedPayloads()).toEqual([]);
  });

  test('an expired code is masked on its card', () => {
    const loginCode = { code: '482913', expires_at: EXPIRES_AT.toISOString() };
    setStoredCards([buildCard({ subject: 'Code 482 913', login_code: loginCode })]);

    getFakeServices().clock.advance(TEN_MINUTES_MS);

    expect([...useCardsStore.getState().cards.values()]).toMatchObject([
      { subject: 'Code ••• •••', login_code: { code: '' } },
    ]);
  });

  test('sign-out removes every notification', async () => {
    await pushNotification(buildMailPayload());

    await clearSession();

    expect(getDisplayedPayloads()).toEqual([]);
  });

  test('the socket is held for the grace period after leaving the app', async () => {
    await setAppState('background');
    const initialHoldCount = getHoldCount();

    getFakeServices().clock.advance(GRACE_PERIOD_MS);

    expect([initialHoldCount, getHoldCount()]).toEqual([1, 0]);
  });

  test('instant notifications hold the socket beyond the grace period', async () => {
    setInstantNotifications(true);
    await setAppState('background');

    getFakeServices().clock.advance(GRACE_PERIOD_MS);

    expect(getHoldCount()).toBe(1);
    expect(getFakeServices().background.foregroundService.start).toHaveBeenCalledTimes(1);
  });

  test('losing the permission stops the foreground service and the periodic task', async () => {
    const { background, notifier } = getFakeServices();
    setInstantNotifications(true);
    notifier.getPermission.mockResolvedValue('denied');

    await setAppState('active');

    await waitFor(() => expect(background.foregroundService.stop).toHaveBeenCalled());
    expect(background.setPeriodicTaskEnabled).toHaveBeenLastCalledWith(false);
  });
});
