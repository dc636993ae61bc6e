import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setPriority } from '@/components/mail/card-commands';
import { describeReason } from '@/components/mail/card-text';
import { RadioOption } from '@/components/ui/radio-option';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
import type { Card } from '@/lib/api/types';

const OPTIONS = [
  { priority: null, icon: 'auto-awesome' },
  { priority: 'high', icon: 'priority-high' },
  { priority: 'normal', icon: 'drag-handle' },
  { priority: 'low', icon: 'low-priority' },
] as const;

type ImportanceSheetProps = { card: Card; onClose: () => void };

export function ImportanceSheet({ card, onClose }: ImportanceSheetProps) {
  const { t } = useTranslation(['detail', 'inbox']);
  const message = t('importance.reason', {
    priority: t(`inbox:priority.${card.priority}`),
    reason: describeReason(card),
  });

  return (
    <Sheet isOpen onClose={onClose} title={t('importance.title')} message={message}>
      <View role="radiogroup" style={styles.options}>
        {OPTIONS.map(({ priority, icon }) => (
          <RadioOption
            key={priority ?? 'automatic'}
            icon={icon}
            title={priority ? t(`inbox:priority.${priority}`) : t('importance.automaticTitle')}
            subtitle={t(`importance.${priority ?? 'automatic'}`)}
            isSelected={card.priority_override === priority}
            onPress={() => {
              if (card.priority_override !== priority) setPriority(card, priority);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
