import { View } from 'react-native';

import { fontScaleLimits, radii, sizes, spacing, type Tone } from '@/constants/theme';
import { formatNumber } from '@/lib/format/numbers';
import { makeStyles } from '@/lib/theme/make-styles';

import { Dot } from './dot';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ChipProps = Omit<TouchableProps, 'children'> & {
  label: string;
  count?: number;
  icon?: IconName;
  dotTone?: Tone;
  isSelected?: boolean;
};

/** A pressable pill, 36 points high inside a full-size touch target. */
export function Chip({ label, count, icon, dotTone, isSelected, style, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable aria-selected={isSelected} style={[styles.target, style]} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotTone && (
          <View style={isSelected && styles.dotOutline}>
            <Dot tone={dotTone} />
          </View>
        )}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="secondaryStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text
            variant="secondary"
            color={isSelected ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {formatNumber(count)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dotOutline: { margin: -2, padding: 2, borderRadius: radii.pill, backgroundColor: colors.surface },
  label: { flexShrink: 1 },
}));
