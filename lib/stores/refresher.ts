import { ignoreApiError } from '@/lib/api/client';
import { subscribeToEvent } from '@/lib/realtime/events';

import { coalesceCalls } from './coalesce-calls';

/**
 * Like `coalesceCalls`, and repeats a failed `task` on the server's next `ping`: the event that
 * caused the refresh is not sent again. Call it at module level.
 */
export function createRefresher(task: () => Promise<void>): () => Promise<void> {
  let hasFailed = false;
  const refresh = coalesceCalls(() => {
    hasFailed = false;
    return task().catch((error: unknown) => {
      hasFailed = true;
      throw error;
    });
  });
  subscribeToEvent('ping', () => {
    if (hasFailed) refresh().catch(ignoreApiError);
  });
  return refresh;
}
