import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

const CANVAS_WIDTH = 342;
const CANVAS_HEIGHT = 380;
/** Below this scale the cards are illegible and are left out. */
const MIN_SCALE = 0.4;

/** Three tilted cards, scaled down to fit the space that the text leaves. */
export function WelcomeIllustration() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const [scale, setScale] = useState(0);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setScale(Math.min(1, layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT));
  }

  return (
    <View aria-hidden style={styles.container} onLayout={fitCanvas}>
      {scale >= MIN_SCALE && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <SampleCard name="newsletter" tone="warning" style={styles.back} />
          <SampleCard name="flight" tone="cyan" style={styles.middle} />
          <SampleCard
            name="request"
            tone="primary"
            style={styles.front}
            badge={<Badge tone="danger" icon="priority-high" label={t('illustration.high')} />}
          />
        </View>
      )}
    </View>
  );
}

type SampleCardProps = Pick<ViewProps, 'style'> & {
  name: 'newsletter' | 'flight' | 'request';
  tone: Tone;
  badge?: ReactNode;
};

function SampleCard({ name, tone, badge, style }: SampleCardProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const sender = t(`illustration.${name}.sender`);

  return (
    <View style={[styles.card, style]}>
      <View style={styles.senderRow}>
        <Avatar name={sender} tone={tone} />
        <Text variant="heading" allowFontScaling={false} numberOfLines={1} style={styles.sender}>
          {sender}
        </Text>
        {badge}
      </View>
      <Text variant="bodyMedium" allowFontScaling={false}>
        {t(`illustration.${name}.summary`)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
  card: {
    position: 'absolute',
    width: 286,
    gap: 10,
    padding: 14,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  back: { top: 14, left: 4, opacity: 0.75, transform: [{ rotate: '-4deg' }] },
  middle: { top: 128, right: 0, transform: [{ rotate: '3deg' }] },
  front: { top: 246, left: 20, transform: [{ rotate: '-2deg' }] },
  senderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  sender: { flex: 1 },
}));
