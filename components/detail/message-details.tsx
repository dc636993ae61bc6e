import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import type { MessageBody, Recipient, ThreadMessage } from '@/lib/api/threads';
import { formatDate, formatTime } from '@/lib/format/dates';
import { makeStyles } from '@/lib/theme/make-styles';

const MAX_NAMED_RECIPIENT_COUNT = 3;

/** "to you, Priya, Tom +2" */
export function describeRecipients(t: TFunction<'detail'>, body: MessageBody): string {
  const recipients = [...body.to, ...body.cc];
  const otherNames = recipients.filter(({ is_user }) => !is_user).map(getShortName);
  const names =
    otherNames.length < recipients.length ? [t('recipients.you'), ...otherNames] : otherNames;
  if (names.length === 0) return t('recipients.undisclosed');
  const shownNames = names.slice(0, MAX_NAMED_RECIPIENT_COUNT).join(', ');
  const count = names.length - MAX_NAMED_RECIPIENT_COUNT;
  return count > 0
    ? t('recipients.toMore', { names: shownNames, count })
    : t('recipients.to', { names: shownNames });
}

function getShortName({ name, address }: Recipient): string {
  // Directories write names as "Nair, Priya".
  return name.split(', ').at(-1)?.split(' ')[0] || address;
}

function formatAddresses(addresses: readonly { name: string; address: string }[]): string {
  return addresses.map(({ name, address }) => (name ? `${name} <${address}>` : address)).join('\n');
}

type MessageDetailsProps = { message: ThreadMessage; body: MessageBody };

export function MessageDetails({ message, body }: MessageDetailsProps) {
  const { t } = useTranslation(['detail', 'common']);
  const styles = useStyles();
  const day = formatDate(message.received_at, { dateStyle: 'full' });
  const rows = [
    [t('details.from'), formatAddresses([message.sender])],
    [t('details.replyTo'), formatAddresses(body.reply_to)],
    [t('details.to'), formatAddresses(body.to)],
    [t('details.cc'), formatAddresses(body.cc)],
    [
      t('details.date'),
      t('common:dates.dayAndTime', { day, time: formatTime(message.received_at) }),
    ],
  ].filter(([, value]) => value);

  return (
    <View style={styles.details}>
      {rows.map(([label, value]) => (
        <View key={label}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="secondary" selectable>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  details: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.icon,
    backgroundColor: colors.surfaceMuted,
  },
}));
