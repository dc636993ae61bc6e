import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

export const CARD_GAP = 14;
const EDGE_HEIGHT = 9;
/** Below this window height, in points at the user's text size, the Stack uses its compact layout. */
const MIN_REGULAR_HEIGHT = 700;

export function useIsCompactStack(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}

/** The padding and gaps of everything that fills a CardSurface. */
export function getFaceStyle(isCompact: boolean) {
  return isCompact ? faceStyles.compact : faceStyles.regular;
}

export function CardSurface({ children }: PropsWithChildren) {
  return <View style={useStyles().surface}>{children}</View>;
}

/** The area that cards fill, above the lower edges of up to two further cards. */
export function DeckFrame({ edgeCount, children }: PropsWithChildren<{ edgeCount: number }>) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {edgeCount >= 2 && <View style={[styles.edge, styles.farEdge]} />}
      {edgeCount >= 1 && <View style={[styles.edge, styles.nearEdge]} />}
      {children}
    </View>
  );
}

const faceStyles = StyleSheet.create({
  regular: { flex: 1, gap: CARD_GAP, paddingHorizontal: spacing.xl, paddingVertical: 18 },
  compact: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

const useStyles = makeStyles(({ colors, shadows }) => ({
  surface: {
    flex: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  // Raised, so that a dragged card passes over the buttons.
  frame: {
    flex: 1,
    zIndex: 1,
    marginTop: spacing.sm,
    marginHorizontal: sizes.screenMargin,
    marginBottom: EDGE_HEIGHT * 2,
  },
  edge: {
    position: 'absolute',
    height: radii.card * 3,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  nearEdge: { left: spacing.md, right: spacing.md, bottom: -EDGE_HEIGHT },
  farEdge: { left: spacing.xxl, right: spacing.xxl, bottom: -EDGE_HEIGHT * 2, opacity: 0.7 },
}));
