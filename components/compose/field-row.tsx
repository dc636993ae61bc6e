import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PANEL_PADDING } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, sizes, spacing } from '@/constants/theme';

const LABEL_WIDTH = 48;

/** One line of the envelope: a label, and its control beside it. */
export function FieldRow({ label, children }: PropsWithChildren<{ label: string }>) {
  const minWidth = LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, fontScaleLimits.compact);
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.label, { minWidth }]}>
        <Text
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {label}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: PANEL_PADDING },
  label: { height: sizes.touchTarget, justifyContent: 'center' },
});
