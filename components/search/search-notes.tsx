import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLinkAccount } from '@/components/auth/use-link-account';
import { Banner } from '@/components/ui/banner';
import { spacing } from '@/constants/theme';
import type { AccountNote } from '@/lib/api/search';
import { useAccount } from '@/lib/stores/profile-store';

import type { Search } from './use-search';

function AccountBanner({ note, onRetry }: { note: AccountNote; onRetry: () => void }) {
  const { t } = useTranslation(['search', 'common']);
  const account = useAccount(note.account_id);
  const { linkAccount } = useLinkAccount();
  if (!account) return null;

  const reconnect = async () => (await linkAccount(account.email)) && onRetry();
  return (
    <Banner
      icon={note.problem === 'slow' ? 'hourglass-empty' : 'sync-problem'}
      message={t(`notes.${note.problem}`, { account: account.label })}
      action={
        note.problem === 'reauth_needed'
          ? { label: t('notes.reconnect'), onPress: () => void reconnect() }
          : { label: t('common:retry'), onPress: onRetry }
      }
      style={styles.banner}
    />
  );
}

/** Says which mail a search could not cover. */
export function SearchNotes({ search }: { search: Search }) {
  const { t } = useTranslation(['search', 'common']);
  const { fallbackReason, fullStatus, isQuestion, result, retry } = search;
  const retryAction = { label: t('common:retry'), onPress: retry };

  if (fallbackReason) {
    return (
      <Banner
        icon="cloud-off"
        message={t(`notes.${fallbackReason}`)}
        action={fallbackReason === 'unreachable' ? retryAction : undefined}
        style={styles.banner}
      />
    );
  }
  if (fullStatus === 'failed') {
    const message = t(isQuestion ? 'answer.failed' : 'matches.gmailFailed');
    return (
      <Banner icon="error-outline" message={message} action={retryAction} style={styles.banner} />
    );
  }
  if (fullStatus === 'loading') return null;
  return result?.account_notes.map((note) => (
    <AccountBanner key={note.account_id} note={note} onRetry={retry} />
  ));
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm } });
