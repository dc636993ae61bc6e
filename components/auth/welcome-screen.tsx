import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSessionStore } from '@/lib/stores/session-store';

import { Footnote } from './footnote';
import { SignInButton } from './sign-in-button';
import { WelcomeIllustration } from './welcome-illustration';

/** The narrowest window in which each sentence of the title fits on one line at full size. */
const HEADLINE_MIN_WIDTH = 375;

export function WelcomeScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { width } = useWindowDimensions();
  const hasExpired = useSessionStore((state) => state.hasExpired);

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={<Header leading="logo" title={t('common:appName')} />}
      footer={
        <View style={styles.footer}>
          <SignInButton label={t('welcome.continue')} />
          <Footnote icon="lock" text={t('welcome.promise')} />
        </View>
      }
    >
      {hasExpired && <Banner icon="lock-clock" message={t('welcome.expired')} />}
      <WelcomeIllustration />
      <Text role="heading" variant={width >= HEADLINE_MIN_WIDTH ? 'headline' : 'display'}>
        {t('welcome.title')}
      </Text>
      <Text variant="bodyLarge" color="textSecondary">
        {t('welcome.message')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.lg, paddingBottom: spacing.sm },
});
