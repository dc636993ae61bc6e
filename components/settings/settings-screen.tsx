import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/header';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useEntitlement } from '@/lib/stores/entitlement-store';
import { useProfileStore } from '@/lib/stores/profile-store';

import { AccountsSection } from './accounts-section';
import { InboxSection } from './inbox-section';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const profile = useProfileStore((state) => state.profile);
  const { activePlan } = useEntitlement();
  // Signing out clears the profile just before this screen is removed.
  if (!profile) return null;

  const readerSummary = profile.model_name
    ? t('privacy.modelSummary', { name: profile.model_name })
    : t('privacy.builtInSummary');

  return (
    <Screen isScrollable header={<Header leading="back" title={t('common:settings')} />}>
      <AccountsSection />
      <InboxSection preferences={profile.preferences} />
      <SectionLabel>{t('sections.about')}</SectionLabel>
      <Group>
        <Row
          hasChevron
          icon="shield"
          tone="cyan"
          title={t('privacy.title')}
          subtitle={readerSummary}
          onPress={() => navigation.navigate('PrivacySettings')}
        />
        <Row
          hasChevron
          icon="workspace-premium"
          tone="amber"
          title={t('plan.title')}
          subtitle={activePlan?.name ?? t('plan.free')}
          onPress={() => navigation.navigate('PlanSettings')}
        />
      </Group>
      <View style={styles.end}>
        <SignOutButton />
        <Text variant="secondary" color="textSecondary" isCentered>
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ end: { gap: spacing.lg, marginTop: spacing.xl } });
