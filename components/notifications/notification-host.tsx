import { useEffect } from 'react';

import { i18n } from '@/lib/i18n';
import { copyLoginCode } from '@/lib/notifications/copy-login-code';
import { handleNotificationResponse, usePendingResponse } from '@/lib/notifications/responses';
import { useServices } from '@/lib/services/context';
import type { NotificationResponse, NotificationTarget } from '@/lib/services/notifications';
import { getCurrentTime } from '@/lib/stores/current-time';
import { showErrorToast } from '@/lib/stores/toast-store';
import { navigationRef } from '@/navigation/navigation-ref';

import { InstantNotificationsOffer } from './instant-notifications';

/** Acts on notification taps. Mount it once the navigator is ready with the signed-in screens. */
export function NotificationHost() {
  const { crashReports, notifier } = useServices();
  const pendingResponse = usePendingResponse((state) => state.response);

  useEffect(() => {
    notifier
      .getLaunchResponse()
      .then((response) => response && handleNotificationResponse(response))
      .catch(crashReports.recordError);
  }, [crashReports, notifier]);

  useEffect(() => {
    if (!pendingResponse) return;
    usePendingResponse.setState({ response: null });
    performResponse(pendingResponse);
  }, [pendingResponse]);

  return <InstantNotificationsOffer />;
}

function performResponse({ action, payload }: NotificationResponse): void {
  const loginCode = payload.login_code;
  if (action !== 'copy' || !loginCode) return openTarget(payload.target);
  if (Date.parse(loginCode.expires_at) > getCurrentTime()) void copyLoginCode(loginCode.code);
  else showErrorToast(i18n.t('notifications:code.expired'));
}

function openTarget(target: NotificationTarget): void {
  switch (target.type) {
    case 'thread':
      return navigationRef.navigate('Thread', {
        accountId: target.account_id,
        threadId: target.thread_id,
      });
    case 'plans':
      return navigationRef.navigate('Tabs', { screen: 'Plans' }, { pop: true });
    case 'search':
      return navigationRef.navigate('Search', { queryId: target.query_id });
  }
}
