import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontScaleLimits, sizes, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Logo } from './logo';
import { Text } from './text';

type HeaderProps = PropsWithChildren<{
  title?: string;
  /** Without it the title is large, as on a tab. */
  leading?: 'back' | 'close' | 'logo';
  /** Replaces going back. */
  onLeadingPress?: () => void;
  /** IconButtons at the trailing edge. */
  actions?: ReactNode;
}>;

/** `children` take the place of the title, for example a search field. */
export function Header({ title, leading, onLeadingPress, actions, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasButton = leading === 'back' || leading === 'close';

  return (
    <View style={[styles.header, hasButton && styles.withButton]}>
      {hasButton && (
        <IconButton
          icon={leading === 'back' ? 'arrow-back' : 'close'}
          label={t(leading)}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      )}
      {leading === 'logo' && <Logo />}
      <View style={[styles.content, leading === 'logo' && styles.afterLogo]}>
        {children}
        {title ? (
          <Text
            role="heading"
            variant={hasButton ? 'navigation' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={leading === 'logo' ? 1 : fontScaleLimits.compact}
            style={!leading && styles.tabTitle}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: sizes.screenMargin + 2,
    paddingEnd: spacing.sm,
  },
  withButton: { paddingStart: spacing.sm },
  content: { flex: 1, marginEnd: spacing.sm },
  afterLogo: { marginStart: 10 },
  tabTitle: { fontSize: 24, lineHeight: 30 },
});
