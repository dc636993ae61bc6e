import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clearBundle } from '@/components/mail/card-commands';
import { useCardActions } from '@/components/mail/use-card-actions';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ToastInset } from '@/components/ui/toast-inset';
import { Touchable } from '@/components/ui/touchable';
import { fontScaleLimits, radii, sizes, spacing, type Tone } from '@/constants/theme';
import type { Card } from '@/lib/api/types';
import { useServices } from '@/lib/services/context';
import { dismissGestureHint } from '@/lib/stores/view-store';
import { makeStyles } from '@/lib/theme/make-styles';
import { useTheme } from '@/lib/theme/use-theme';
import type { DeckItem } from '@/lib/triage/deck';

import { useIsCompactStack } from './card-surface';

type ActionName = 'later' | 'mute' | 'reply' | 'todo' | 'done';

const BUTTONS: { name: ActionName; icon: IconName; tone?: Tone }[] = [
  { name: 'later', icon: 'schedule', tone: 'warning' },
  { name: 'mute', icon: 'notifications-off' },
  { name: 'reply', icon: 'reply' },
  { name: 'todo', icon: 'add-task' },
  { name: 'done', icon: 'check', tone: 'success' },
];

const ButtonFace = memo(function ButtonFace({ name, icon, tone }: (typeof BUTTONS)[number]) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const { tones } = useTheme();
  const isLarge = !useIsCompactStack() && tone !== undefined;
  const tint = tone && { backgroundColor: tones[tone].background, borderWidth: 0 };

  return (
    <>
      <View style={[styles.circle, isLarge && styles.largeCircle, tint]}>
        <Icon name={icon} tone={tone} size={isLarge ? 28 : 22} />
      </View>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={fontScaleLimits.fixed}>
        {t(`action.${name}`)}
      </Text>
    </>
  );
});

function CardButtons({ card }: { card: Card | undefined }) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const { haptics } = useServices();
  const actions = useCardActions();
  const handlers: Record<ActionName, (card: Card) => void> = {
    later: actions.chooseLater,
    mute: actions.mute,
    reply: actions.reply,
    todo: actions.chooseTodo,
    done: actions.markDone,
  };

  return BUTTONS.map((button) => (
    <Touchable
      key={button.name}
      aria-label={t(`action.${button.name}`)}
      testID={`${button.name}-button`}
      disabled={!card}
      style={styles.button}
      onPress={() => {
        haptics.play('selection');
        dismissGestureHint();
        if (card) handlers[button.name](card);
      }}
    >
      <ButtonFace {...button} />
    </Touchable>
  ));
}

function BundleButtons({ cards }: { cards: readonly Card[] }) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompact = useIsCompactStack();

  return (
    <>
      <Button
        variant="secondary"
        label={t('bundle.open')}
        style={styles.wideButton}
        onPress={() => navigation.navigate('Bundle')}
      />
      <Button
        icon={isCompact ? undefined : 'done-all'}
        label={t('bundle.clear', { count: cards.length })}
        style={styles.wideButton}
        onPress={() => clearBundle(cards)}
      />
    </>
  );
}

/** The buttons for the top item; disabled without one. Its height is the same for every item. */
export function StackButtons({ item }: { item: DeckItem | undefined }) {
  const styles = useStyles();
  const isCompact = useIsCompactStack();
  const isBundle = item?.type === 'bundle';

  return (
    <ToastInset style={[styles.bar, isCompact && styles.compactBar, isBundle && styles.bundleBar]}>
      {isBundle ? <BundleButtons cards={item.cards} /> : <CardButtons card={item?.card} />}
    </ToastInset>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The bottom margin clears the microphone that rises above the tab bar.
  bar: {
    minHeight: 78,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: spacing.sm,
    marginBottom: spacing.xxxl,
    marginHorizontal: sizes.screenMargin,
  },
  compactBar: { minHeight: 66, marginTop: 0, marginBottom: spacing.xxl },
  bundleBar: { alignItems: 'center', gap: 10 },
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  largeCircle: { width: 56, height: 56 },
  wideButton: { flex: 1, paddingHorizontal: spacing.sm },
}));
