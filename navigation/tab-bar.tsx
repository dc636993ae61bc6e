import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { MicrophoneCircle } from '@/components/ui/microphone-circle';
import { Text } from '@/components/ui/text';
import { ToastInset } from '@/components/ui/toast-inset';
import { Touchable } from '@/components/ui/touchable';
import { fonts, fontScaleLimits, spacing } from '@/constants/theme';
import { useServices } from '@/lib/services/context';
import { makeStyles } from '@/lib/theme/make-styles';

import type { TabParamList } from './types';

const MICROPHONE_SIZE = 54;
const MICROPHONE_RISE = 20;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Inbox: 'style',
  Todos: 'task-alt',
  Plans: 'event',
  CleanUp: 'cleaning-services',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { haptics } = useServices();

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabParamList}
      isSelected={index === state.index}
      onPress={() => {
        haptics.play('selection');
        // Lists listen for this event to scroll to the top.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name, route.params);
      }}
    />
  ));
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <ToastInset style={styles.container}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
      >
        <View style={styles.surface} />
        {tabs.slice(0, middleIndex)}
        <AskButton />
        {tabs.slice(middleIndex)}
      </View>
    </ToastInset>
  );
}

type TabButtonProps = { name: keyof TabParamList; isSelected: boolean; onPress: () => void };

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'link' : 'textSecondary';

  return (
    <Touchable role="tab" aria-selected={isSelected} style={styles.tab} onPress={onPress}>
      <Icon name={TAB_ICONS[name]} color={color} />
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.fixed}
        style={isSelected && styles.selectedLabel}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

function AskButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const navigation = useNavigation();

  return (
    <Touchable
      style={[styles.tab, styles.ask]}
      onPress={() => {
        haptics.play('impact');
        navigation.navigate('Search', { startListening: true });
      }}
    >
      <MicrophoneCircle size={MICROPHONE_SIZE} />
      <Text variant="tab" color="textSecondary" maxFontSizeMultiplier={fontScaleLimits.fixed}>
        {t('tabs.Ask')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The bar's bounds include the raised microphone, so that TalkBack finds it and toasts clear it.
  container: { marginTop: -MICROPHONE_RISE, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', pointerEvents: 'box-none' },
  surface: {
    position: 'absolute',
    top: MICROPHONE_RISE,
    bottom: 0,
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    marginTop: MICROPHONE_RISE,
    paddingBottom: spacing.xs,
  },
  ask: { marginTop: 0 },
  selectedLabel: { fontFamily: fonts.semibold },
}));
