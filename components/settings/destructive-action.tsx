import { useMutation } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

type DestructiveActionProps = PropsWithChildren<{
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  style?: ViewProps['style'];
}>;

/** A red button whose action runs after a confirmation. A failure stays in the sheet. */
export function DestructiveAction({
  label,
  onConfirm,
  style,
  ...sheetProps
}: DestructiveActionProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, reset, isPending, isError } = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess: () => setIsOpen(false),
  });

  function openSheet() {
    reset();
    setIsOpen(true);
  }

  return (
    <>
      <Button variant="secondary" color="danger" label={label} style={style} onPress={openSheet} />
      <ConfirmSheet
        isDestructive
        isOpen={isOpen}
        isLoading={isPending}
        error={isError ? t('error.notDone') : undefined}
        onConfirm={mutate}
        onClose={() => setIsOpen(false)}
        {...sheetProps}
      />
    </>
  );
}
