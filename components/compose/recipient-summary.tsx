import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fontScaleLimits, sizes, spacing } from '@/constants/theme';
import type { Correspondent } from '@/lib/api/replies';
import type { RecipientField } from '@/lib/compose/draft';
import { getDisplayName } from '@/lib/compose/recipients';

import { FieldRow } from './field-row';

const TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: fontScaleLimits.compact };

type RecipientSummaryProps = PropsWithChildren<{
  field: RecipientField;
  recipients: Correspondent[];
  onPress: () => void;
}>;

/** A recipient field at rest. To also shows addresses, since Reply-To can differ from the sender. */
export function RecipientSummary({ field, recipients, onPress, children }: RecipientSummaryProps) {
  const { t } = useTranslation('compose');
  const names = recipients.map(getDisplayName).join(', ');
  const showsAddresses = field === 'to' && recipients.some(({ name }) => name);
  const addresses = showsAddresses ? recipients.map(({ address }) => address).join(', ') : '';

  return (
    <FieldRow label={t(field)}>
      <View style={styles.content}>
        <Touchable
          aria-label={t('editRecipients', {
            field: t(field),
            names: `${names} ${addresses}`,
          }).trim()}
          style={styles.value}
          onPress={onPress}
        >
          <Text variant="bodyMedium" {...TEXT_PROPS}>
            {names}
          </Text>
          {addresses ? (
            <Text variant="secondary" color="textSecondary" {...TEXT_PROPS}>
              {addresses}
            </Text>
          ) : null}
        </Touchable>
        {children}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  value: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: 11 },
});
