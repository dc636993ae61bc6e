import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PANEL_PADDING } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ACCOUNT_COLORS, radii, sizes, spacing, type AccountColor } from '@/constants/theme';
import type { Account } from '@/lib/api/types';
import { updateAccount } from '@/lib/stores/profile-store';
import { showErrorToast } from '@/lib/stores/toast-store';
import { useTheme } from '@/lib/theme/use-theme';

const SWATCH_SIZE = 36;

export function AccountColorPicker({ account }: { account: Account }) {
  const { t } = useTranslation(['settings', 'common']);
  const { tones } = useTheme();
  const {
    mutate: saveColor,
    variables,
    isPending,
  } = useMutation({
    mutationFn: (color: AccountColor) => updateAccount(account.id, { color }),
    onError: () => showErrorToast(t('common:error.notSaved')),
  });
  const selectedColor = isPending ? variables : account.color;

  return (
    <View style={styles.picker}>
      <Text variant="bodyStrong" style={styles.title}>
        {t('account.color')}
      </Text>
      <View role="radiogroup" aria-label={t('account.color')} style={styles.swatches}>
        {ACCOUNT_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`account.colors.${color}`)}
            aria-checked={color === selectedColor}
            style={styles.target}
            onPress={() => saveColor(color)}
          >
            <View style={[styles.swatch, { backgroundColor: tones[color].foreground }]}>
              {color === selectedColor && <Icon name="check" size={22} color="surface" />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs, paddingVertical: spacing.md },
  title: { paddingHorizontal: PANEL_PADDING },
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: PANEL_PADDING - (sizes.touchTarget - SWATCH_SIZE) / 2,
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
