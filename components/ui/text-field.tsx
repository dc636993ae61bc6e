import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fonts, fontScaleLimits, radii, sizes, spacing, typography } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';
import { useTheme } from '@/lib/theme/use-theme';

import { Text } from './text';

type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed TextInput with no frame, for fields that draw their own. */
export function BareInput({ style, ...props }: BareInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.link}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={fontScaleLimits.body}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

type TextFieldProps = BareInputProps & { label: string; error?: string };

export function TextField({ label, error, style, onFocus, onBlur, ...props }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong" color="textSecondary">
        {label}
      </Text>
      <BareInput
        aria-label={label}
        style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.touchTarget,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight: typography.bodyLarge.lineHeight, textAlignVertical: 'top' },
  frame: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
}));
