import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/row';
import { TextField } from '@/components/ui/text-field';
import type { Account } from '@/lib/api/types';
import { updateAccount } from '@/lib/stores/profile-store';

const MAX_LABEL_LENGTH = 40;

export function AccountNameRow({ account }: { account: Account }) {
  const { t } = useTranslation(['settings', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  // Outlives the sheet, so text typed before an accidental dismissal is still there on reopening.
  const [draft, setDraft] = useState(account.label);
  const label = draft.trim();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => updateAccount(account.id, { label }),
    onSuccess: () => setIsOpen(false),
  });

  function saveLabel() {
    if (label) mutate();
  }

  return (
    <>
      <Row
        hasChevron
        title={t('account.name')}
        subtitle={account.label}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title={t('account.rename')}
        message={t('account.nameHint')}
        confirmLabel={t('common:save')}
        isLoading={isPending}
        error={isError ? t('common:error.notSaved') : undefined}
        onConfirm={saveLabel}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          autoFocus
          selectTextOnFocus
          autoCapitalize="words"
          returnKeyType="done"
          label={t('account.name')}
          value={draft}
          maxLength={MAX_LABEL_LENGTH}
          error={label ? undefined : t('account.nameRequired')}
          onChangeText={setDraft}
          onSubmitEditing={saveLabel}
        />
      </ConfirmSheet>
    </>
  );
}
