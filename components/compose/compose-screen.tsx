import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useDictation } from '@/components/voice/use-dictation';
import { ignoreApiError } from '@/lib/api/client';
import { hasUserContent, isReply, type Draft } from '@/lib/compose/draft';
import { refreshAddressBook } from '@/lib/stores/address-book-store';
import { getDraftKey } from '@/lib/stores/draft-store';
import { dismissToast } from '@/lib/stores/toast-store';
import type { RootStackParamList } from '@/navigation/types';

import { ReviewStep } from './review-step';
import { useDraftEditor } from './use-draft-editor';
import { useInitialDraft } from './use-initial-draft';
import { VoiceStep } from './voice-step';

/** Reply, Reply all, Forward and a new email. */
export function ComposeScreen() {
  const { params } = useRoute<RouteProp<RootStackParamList, 'Compose'>>();
  useEffect(() => {
    refreshAddressBook().catch(ignoreApiError);
  }, []);
  // Opening another draft from this screen changes only the parameters.
  return <DraftLoader key={JSON.stringify(params)} params={params} />;
}

function DraftLoader({ params }: { params: RootStackParamList['Compose'] }) {
  const { t } = useTranslation('compose');
  const { draft, hasFailed, retry } = useInitialDraft(params);
  if (draft) return <DraftSteps initialDraft={draft} />;

  return (
    <Screen isScrollable header={<Header leading="close" />}>
      {hasFailed ? (
        <ErrorState title={t('sourceFailed')} onRetry={retry} />
      ) : (
        <SkeletonRows rowCount={1} />
      )}
    </Screen>
  );
}

function DraftSteps({ initialDraft }: { initialDraft: Draft }) {
  const editor = useDraftEditor(initialDraft);
  // The draft's own banner repeats what its failure toast says.
  useEffect(() => dismissToast(getDraftKey(initialDraft)), [initialDraft]);
  const { to, cc } = editor.draft;
  const [step, setStep] = useState<'voice' | 'review' | 'keyboard'>(
    isReply(initialDraft.mode) && !hasUserContent(initialDraft) ? 'voice' : 'review',
  );
  const dictation = useDictation({
    hints: [...to, ...cc].map(({ name }) => name).filter(Boolean),
    onText: (text) => void editor.applySpeech(text).then(() => setStep('review')),
  });

  const { problem } = dictation;
  const isVoiceUnusable =
    problem === 'denied' || problem === 'unavailable' || problem === 'network';
  if (step === 'voice' && isVoiceUnusable) setStep('keyboard');

  if (step === 'voice') {
    return <VoiceStep editor={editor} dictation={dictation} onType={() => setStep('keyboard')} />;
  }
  return <ReviewStep editor={editor} dictation={dictation} focusesText={step === 'keyboard'} />;
}
