import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { fontScaleLimits, radii, spacing, typography, type TextVariant } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

import { CARD_GAP } from './card-surface';
import { countFittingItems, useMeasuredHeight } from './fit-content';

/** Up to this many characters of summary and preview, an email would leave half the card empty. */
const MAX_SHORT_LENGTH = 190;
/** The body height that the short layout's larger text needs. */
const MIN_SHORT_LAYOUT_HEIGHT = 170;
/** The window height that a whole summary needs for each 100% of text size. */
const WINDOW_HEIGHT_PER_FONT_SCALE = 420;

type Layout = { summary: TextVariant; preview: TextVariant; padding: number; gap: number };

const LAYOUTS = {
  compact: { summary: 'bodyMedium', preview: 'body', padding: spacing.sm, gap: spacing.sm },
  regular: { summary: 'summary', preview: 'body', padding: 13, gap: CARD_GAP },
  short: { summary: 'lead', preview: 'bodyLarge', padding: spacing.xl, gap: CARD_GAP },
} satisfies Record<string, Layout>;

type CardBodyProps = {
  /** Empty when the card has none. */
  summary: string;
  preview: string;
  /** A login code or plans, shown between the summary and the preview. */
  controls: ReactNode;
  isCompact: boolean;
};

function selectLayout(
  { summary, preview, controls, isCompact }: CardBodyProps,
  bodyHeight: number | null,
): Layout {
  if (isCompact) return LAYOUTS.compact;
  const isShort = !controls && summary.length + preview.length <= MAX_SHORT_LENGTH;
  const hasRoom = bodyHeight === null || bodyHeight >= MIN_SHORT_LAYOUT_HEIGHT;
  return isShort && hasRoom ? LAYOUTS.short : LAYOUTS.regular;
}

/** Returns the Text props that end `variant` on a whole line within `height`, once it is measured. */
function useFittedTextProps(variant: TextVariant, height: number | null) {
  const window = useWindowDimensions();
  const maxFontSizeMultiplier = Math.min(
    window.height / WINDOW_HEIGHT_PER_FONT_SCALE,
    fontScaleLimits.body,
  );
  const lineHeight =
    typography[variant].lineHeight * Math.min(window.fontScale, maxFontSizeMultiplier);
  const numberOfLines = height === null ? undefined : countFittingItems(height, lineHeight);
  return { variant, maxFontSizeMultiplier, numberOfLines };
}

/**
 * Fills the rest of a card, which cannot scroll. The controls take their height first, then the
 * summary, then the preview. Text ends on a whole line.
 */
export function CardBody(props: CardBodyProps) {
  const { summary, preview, controls, isCompact } = props;
  const styles = useStyles();
  const [bodyHeight, measureBody] = useMeasuredHeight();
  const [controlsHeight, measureControls] = useMeasuredHeight();
  const layout = selectLayout(props, bodyHeight);

  const reservedHeight = 2 * layout.padding + (controls ? (controlsHeight ?? 0) + layout.gap : 0);
  const summaryProps = useFittedTextProps(
    layout.summary,
    bodyHeight === null ? null : bodyHeight - reservedHeight,
  );
  const showsSummary = summary !== '' && summaryProps.numberOfLines !== 0;
  // A summary that has no room for its panel takes the place of the preview.
  const plainText = showsSummary ? preview : summary || preview;

  return (
    <View style={[styles.fill, { gap: layout.gap }]} onLayout={measureBody}>
      {showsSummary && (
        <View
          style={[
            styles.summary,
            isCompact && styles.compactSummary,
            { paddingVertical: layout.padding },
          ]}
        >
          <Text {...summaryProps}>{summary}</Text>
        </View>
      )}
      {controls ? (
        <View style={styles.controls} onLayout={measureControls}>
          {controls}
        </View>
      ) : null}
      {plainText !== '' && <Preview text={plainText} variant={layout.preview} />}
    </View>
  );
}

function Preview({ text, variant }: { text: string; variant: TextVariant }) {
  const styles = useStyles();
  const [height, measure] = useMeasuredHeight();
  const textProps = useFittedTextProps(variant, height);

  return (
    <View style={styles.fill} onLayout={measure}>
      {textProps.numberOfLines !== 0 && (
        <Text color="textSecondary" {...textProps}>
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1, overflow: 'hidden' },
  summary: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  compactSummary: { paddingHorizontal: spacing.md },
  controls: { gap: spacing.sm },
}));
