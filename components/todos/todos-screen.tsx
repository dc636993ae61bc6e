import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationPermissionBanner } from '@/components/notifications/permission-banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { sizes, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { useDisplayStore } from '@/lib/stores/displayed-cards';
import { selectScheduledCards } from '@/lib/triage/stack-order';
import { TabHeaderActions } from '@/navigation/tab-header-actions';
import type { TabParamList } from '@/navigation/types';

import { RecentList } from './recent-list';
import { ScheduledList } from './scheduled-list';

export function TodosScreen() {
  const { t } = useTranslation('todos');
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Todos'>>();
  const segment = useRoute<RouteProp<TabParamList, 'Todos'>>().params?.segment ?? 'todos';
  const now = useNow();
  const allCards = useDisplayStore((state) => state.cards);
  const cards = useMemo(
    () => ({
      todos: selectScheduledCards(allCards, 'todo', now.getTime()),
      later: selectScheduledCards(allCards, 'later', now.getTime()),
    }),
    [allCards, now],
  );

  function getCountedLabel(name: 'todos' | 'later'): string {
    const label = t(`segment.${name}`);
    const count = cards[name].length;
    return count > 0 ? t('segment.withCount', { label, count }) : label;
  }

  return (
    <Screen
      testID="todos-screen"
      header={<Header title={t('title')} actions={<TabHeaderActions />} />}
    >
      <SegmentedControl
        options={[
          { value: 'todos', label: getCountedLabel('todos') },
          { value: 'later', label: getCountedLabel('later') },
          { value: 'recent', label: t('segment.recent') },
        ]}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'recent' ? (
        <RecentList now={now} />
      ) : (
        <>
          {cards[segment].length > 0 && <NotificationPermissionBanner style={styles.banner} />}
          <ScheduledList key={segment} kind={segment} cards={cards[segment]} now={now} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: sizes.screenMargin },
  banner: { marginHorizontal: sizes.screenMargin, marginTop: spacing.md },
});
