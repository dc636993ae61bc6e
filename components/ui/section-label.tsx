import { StyleSheet } from 'react-native';

import { fontScaleLimits, spacing } from '@/constants/theme';

import { Text, type TextProps } from './text';

export function SectionLabel({ style, ...props }: TextProps) {
  return (
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      maxFontSizeMultiplier={fontScaleLimits.control}
      style={[styles.label, style]}
      {...props}
    />
  );
}

/** A SectionLabel inside a primary-tinted Panel. */
export function PanelLabel(props: TextProps) {
  return <SectionLabel role={undefined} tone="primary" style={styles.inPanel} {...props} />;
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  inPanel: { marginTop: 0, marginBottom: 0 },
});
