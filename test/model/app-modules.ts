/** The app's own modules that the test drives. Each launch evaluates them again. */
export { sendDraft } from '@/components/compose/send-draft';
export * from '@/components/mail/card-commands';
export { addPlan, respondToInvite } from '@/components/plans/plan-commands';
export { apiClient } from '@/lib/api/client';
export { convertCardToSource, createSourcedDraft } from '@/lib/compose/draft';
export { applyPlanActions } from '@/lib/plans/overlay';
export { refreshPlans, startPlanUpdates, usePlansStore } from '@/lib/plans/plans-store';
export { discardAction, retryAction, undoAction } from '@/lib/stores/action-queue';
export { useCardsStore } from '@/lib/stores/cards-store';
export { useDisplayStore } from '@/lib/stores/displayed-cards';
export { getDrafts } from '@/lib/stores/draft-store';
export { selectAccounts, updatePreferences, useProfileStore } from '@/lib/stores/profile-store';
export { getActions } from '@/lib/stores/queue-store';
export { linkAccount, signIn, useSessionStore } from '@/lib/stores/session-store';
export { restoreAppData, startAppData } from '@/lib/stores/start';
export { dismissToast, useToastStore } from '@/lib/stores/toast-store';
export { buildStack } from '@/lib/triage/stack-order';
export { installFakeServices } from '@/test/fake-services';
