import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { hasUserContent, isReply } from '@/lib/compose/draft';
import { deleteDraft } from '@/lib/stores/draft-store';
import { showToast } from '@/lib/stores/toast-store';

import { AttachButton } from './attachments';
import { getRecipientName } from './send-draft';
import type { DraftEditor } from './use-draft-editor';

export function ReviewHeader({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { draft, closeDraft } = editor;
  const hasContent = hasUserContent(draft);
  const title =
    isReply(draft.mode) && !draft.text
      ? t('title.replyTo', { name: getRecipientName(draft) })
      : t(`title.${draft.mode}`);

  // Covers the close button, the back gesture and Android's back button alike.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (closeDraft() && hasContent) showToast({ message: t('drafts.saved'), icon: 'drafts' });
      }),
    [closeDraft, hasContent, navigation, t],
  );

  function discardDraft() {
    setIsDiscarding(false);
    closeDraft();
    deleteDraft(draft.id);
    navigation.goBack();
  }

  return (
    <>
      <Header
        leading="close"
        title={title}
        actions={
          <>
            {hasContent && (
              <IconButton
                icon="delete-outline"
                label={t('drafts.discardDraft')}
                onPress={() => setIsDiscarding(true)}
              />
            )}
            <AttachButton editor={editor} />
          </>
        }
      />
      <ConfirmSheet
        isDestructive
        isOpen={isDiscarding}
        title={t('drafts.discardTitle')}
        message={t('drafts.discardMessage')}
        confirmLabel={t('drafts.discard')}
        onConfirm={discardDraft}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}
