import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { copyLoginCode } from '@/lib/notifications/copy-login-code';

const COUNTDOWN_INTERVAL_MS = 1000;
const LONG_CODE_LENGTH = 7;
const NARROW_SCREEN_WIDTH = 360;

/** A narrow screen and a long code each select the next smaller size, to keep Copy on the line. */
const CODE_VARIANTS = ['headline', 'display', 'title'] as const;

type LoginCodePanelProps = Pick<ViewProps, 'style'> & {
  loginCode: { code: string; expires_at: string };
};

/** Shows a login code with Copy and a countdown. Renders nothing once the code has expired. */
export function LoginCodePanel({ loginCode, style }: LoginCodePanelProps) {
  const { t } = useTranslation('notifications');
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const remainingMs = Date.parse(loginCode.expires_at) - now.getTime();
  if (remainingMs <= 0) return null;

  const { code } = loginCode;
  return (
    <Panel tone="primary" style={[styles.panel, style]}>
      <View style={styles.row}>
        <Text
          variant={CODE_VARIANTS[Number(isNarrow) + Number(code.length >= LONG_CODE_LENGTH)]}
          aria-label={t('code.spoken', { digits: [...code].join(' ') })}
          maxFontSizeMultiplier={fontScaleLimits.fixed}
          style={styles.code}
        >
          {code}
        </Text>
        <Button
          label={t('code.copy')}
          icon={isNarrow ? undefined : 'content-copy'}
          isCompact
          onPress={() => copyLoginCode(code)}
        />
      </View>
      <View style={styles.countdown}>
        <Icon name="timer" size={16} tone="primary" />
        <Text
          variant="secondary"
          tone="primary"
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.remaining}
        >
          {t('code.remaining', { time: formatCountdown(remainingMs) })}
        </Text>
      </View>
    </Panel>
  );
}

function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  code: { letterSpacing: 2, fontVariant: ['tabular-nums'] },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  remaining: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
