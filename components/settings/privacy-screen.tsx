import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '@/components/ui/header';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { spacing } from '@/constants/theme';
import { useProfileStore } from '@/lib/stores/profile-store';
import { deleteUser } from '@/lib/stores/session-store';

import { DestructiveAction } from './destructive-action';

const SAFEGUARDS = [
  { name: 'control', icon: 'lock', tone: 'success' },
  { name: 'images', icon: 'visibility-off', tone: 'violet' },
  { name: 'codes', icon: 'password', tone: 'warning' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  const modelName = useProfileStore((state) => state.profile?.model_name);

  return (
    <Screen isScrollable header={<Header leading="back" title={t('privacy.title')} />}>
      <SectionLabel style={styles.firstLabel}>{t('privacy.readerLabel')}</SectionLabel>
      <Group>
        <Row
          icon="auto-awesome"
          title={modelName ?? t('privacy.builtIn')}
          subtitle={t(modelName ? 'privacy.modelDescription' : 'privacy.builtInDescription')}
        />
      </Group>
      <SectionLabel>{t('privacy.promisesLabel')}</SectionLabel>
      <Group>
        {SAFEGUARDS.map(({ name, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={t(`privacy.${name}.title`)}
            subtitle={t(`privacy.${name}.description`)}
          />
        ))}
      </Group>
      <DestructiveAction
        label={t('privacy.delete')}
        title={t('privacy.deleteTitle')}
        message={t('privacy.deleteMessage')}
        confirmLabel={t('privacy.deleteConfirm')}
        style={styles.delete}
        onConfirm={deleteUser}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  firstLabel: { marginTop: spacing.xs },
  delete: { marginTop: spacing.xl },
});
