import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { BareInput } from '@/components/ui/text-field';
import { fontScaleLimits, radii, spacing, typography } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

type SearchFieldProps = {
  ref: Ref<TextInput>;
  text: string;
  autoFocus: boolean;
  /** Shows the button that empties the field in place of the microphone. */
  isEditing: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
  onClear: () => void;
  onSpeak: () => void;
};

export function SearchField({
  text,
  isEditing,
  onSubmit,
  onClear,
  onSpeak,
  ...inputProps
}: SearchFieldProps) {
  const { t } = useTranslation('search');
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <BareInput
        role="searchbox"
        aria-label={t('field.label')}
        placeholder={t('field.placeholder')}
        value={text}
        onSubmitEditing={onSubmit}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.input}
        {...inputProps}
      />
      {isEditing && text ? (
        <IconButton icon="close" label={t('field.clear')} onPress={onClear} />
      ) : (
        <IconButton icon="mic" color="link" label={t('field.speak')} onPress={onSpeak} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, fontSize: typography.body.fontSize },
}));
