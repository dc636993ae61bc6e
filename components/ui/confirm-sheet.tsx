import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Banner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';

type ConfirmSheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown in the sheet, which would cover a toast. */
  error?: string;
  /** Does not close the sheet, so that it can show progress or an error. */
  onConfirm: () => void;
  onClose: () => void;
}>;

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <View style={styles.content}>
        {children}
        {error ? <Banner tone="danger" icon="error" message={error} /> : null}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={() => onConfirm()}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="secondary"
          onPress={() => sheetProps.onClose()}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.xs } });
