import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';

import { PageIntro } from './page-intro';
import { SignInButton } from './sign-in-button';

const SCOPES = [
  { name: 'mail', icon: 'mail', tone: 'primary' },
  { name: 'calendar', icon: 'event-available', tone: 'success' },
  { name: 'filters', icon: 'block', tone: 'danger' },
] as const;

export function ConsentRefusedScreen() {
  const { t } = useTranslation(['auth', 'common']);

  return (
    <Screen
      isScrollable
      header={<Header leading="back" />}
      footer={<SignInButton label={t('common:retry')} />}
    >
      <PageIntro
        icon="key"
        tone="warning"
        title={t('refused.title')}
        message={t('refused.message')}
      />
      <Group>
        {SCOPES.map(({ name, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={t(`refused.${name}.title`)}
            subtitle={t(`refused.${name}.reason`)}
          />
        ))}
      </Group>
    </Screen>
  );
}
