import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BacklogCleaner } from '@/components/backlog/backlog-cleaner';
import { NoisySenders } from '@/components/senders/noisy-senders';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { sizes } from '@/constants/theme';
import { TabHeaderActions } from '@/navigation/tab-header-actions';
import type { TabParamList } from '@/navigation/types';

export function CleanUpScreen() {
  const { t } = useTranslation(['backlog', 'common']);
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'CleanUp'>>();
  const segment = useRoute<RouteProp<TabParamList, 'CleanUp'>>().params?.segment ?? 'backlog';

  return (
    <Screen
      testID="clean-up-screen"
      header={<Header title={t('common:tabs.CleanUp')} actions={<TabHeaderActions />} />}
    >
      <SegmentedControl
        options={[
          { value: 'backlog', label: t('segment.backlog') },
          { value: 'senders', label: t('segment.senders') },
        ]}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'backlog' ? <BacklogCleaner /> : <NoisySenders />}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { marginHorizontal: sizes.screenMargin } });
