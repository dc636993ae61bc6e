/**
 * Keeps unsent actions and drafts across a session that the server rejected. They are outside the
 * stores meanwhile, so nothing can display or send them before their user has signed in again.
 */
import type { Draft } from '@/lib/compose/draft';
import { getServices } from '@/lib/services/registry';
import type { QueuedAction } from '@/lib/triage/queued-action';

import { getDrafts, useDraftStore } from './draft-store';
import { useProfileStore } from './profile-store';
import { getActions, requeueActions, useQueueStore } from './queue-store';
import { createRecordStorage } from './record-storage';
import { onSignOut } from './user-store';

type RetainedWork = { userId: string; actions: QueuedAction[]; drafts: Draft[] };

const DRAFTS_RECORD_ID = 'drafts';

// The version changes with the format of either the queue or the drafts.
const storage = createRecordStorage<RetainedWork>('work', 1, { keyPrefix: 'retained/' });

onSignOut(async () => {
  const hasRetainedWork = (await storage.load()).size > 0;
  if (!hasRetainedWork) await getServices().filePicker.removeAllFiles();
});

/** Empties the in-memory queue before it returns, so that a failing request changes no action. */
export function retainUnsentWork(): Promise<void> {
  const userId = useProfileStore.getState().profile?.user_id;
  if (!userId) return Promise.resolve();
  const drafts = getDrafts();
  // One record for each action, because Android cannot read a value over about 2 MB.
  const records = getActions()
    .filter(({ status }) => status !== 'sent')
    .map((action): [string, RetainedWork] => [
      action.id,
      { userId, actions: [action], drafts: [] },
    ]);
  if (drafts.length > 0) records.push([DRAFTS_RECORD_ID, { userId, actions: [], drafts }]);
  useQueueStore.setState({ actions: [] });
  return storage.save(records);
}

/** Returns the work of `userId` to the stores, and deletes that of any other user. */
export async function resumeRetainedWork(userId: string): Promise<void> {
  const records = await storage.load();
  // The session can end while the records load.
  if (records.size === 0 || useProfileStore.getState().profile?.user_id !== userId) return;
  const ownWork = [...records.values()].filter((work) => work.userId === userId);
  const otherWork = [...records.values()].filter((work) => work.userId !== userId);

  const drafts = ownWork
    .flatMap((work) => work.drafts)
    .filter((draft) => !getDrafts().some(({ id }) => id === draft.id));
  useDraftStore.setState({ drafts: [...getDrafts(), ...drafts] });
  await requeueActions(ownWork.flatMap((work) => work.actions));

  const otherFiles = otherWork.flatMap((work) => work.drafts).flatMap((draft) => draft.files);
  await Promise.all(otherFiles.map((file) => getServices().filePicker.removeFile(file)));
  await storage.remove([...records.keys()]);
}

export async function discardRetainedWork(): Promise<void> {
  await storage.remove([...(await storage.load()).keys()]);
}
