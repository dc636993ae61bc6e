import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useContext, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

import { ToastInset } from './toast-inset';

type ScreenProps = PropsWithChildren<{
  header?: ReactNode;
  /** Buttons fixed to the bottom, clear of the home bar, the keyboard and toasts. */
  footer?: ReactNode;
  /** Draws the footer on a surface with a top border. */
  hasFooterSurface?: boolean;
  /** Puts `children` in a ScrollView with the screen margins. Otherwise they have no padding. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: ViewProps['style'];
  testID?: string;
}>;

export function Screen({
  header,
  footer,
  hasFooterSurface,
  isScrollable,
  refreshControl,
  contentStyle,
  testID,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTab ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;
  // In a tab, the footer also clears the microphone that rises above the tab bar.
  const footerPadding = isInTab ? spacing.xxxl : bottomInset + spacing.md;

  return (
    <View testID={testID} style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        {isScrollable ? (
          <ScrollContent
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: contentBottomInset + spacing.xxxl },
              contentStyle,
            ]}
          >
            {children}
          </ScrollContent>
        ) : (
          <View style={[styles.fill, { paddingBottom: contentBottomInset }, contentStyle]}>
            {children}
          </View>
        )}
        {footer ? (
          <ToastInset
            style={[
              styles.footer,
              hasFooterSurface && styles.footerSurface,
              { paddingBottom: footerPadding },
            ]}
          >
            {footer}
          </ToastInset>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Scrolls to the top when the user presses its tab again. */
function ScrollContent(props: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: sizes.screenMargin },
  footer: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.md },
  footerSurface: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
