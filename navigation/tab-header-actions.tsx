import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

/** The Search and Settings buttons that end every tab's header. */
export function TabHeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <IconButton icon="search" label={t('search')} onPress={() => navigation.navigate('Search')} />
      <IconButton
        icon="settings"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
