import { View, type ViewProps } from 'react-native';

import { fontScaleLimits, radii, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/lib/services/context';
import { makeStyles } from '@/lib/theme/make-styles';

import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value extends string> = Omit<ViewProps, 'role'> & {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tablist` switches between views; `radiogroup` records a choice. */
  role?: 'tablist' | 'radiogroup';
  disabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = 'tablist',
  disabled,
  style,
  ...props
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { haptics } = useServices();
  // Before a choice is made, grey labels would look disabled.
  const unselectedColor = value === null ? 'link' : 'textSecondary';

  return (
    <View role={role} style={[styles.track, style]} {...props}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const accessibilityProps =
          role === 'tablist'
            ? ({ role: 'tab', 'aria-selected': isSelected } as const)
            : ({ role: 'radio', 'aria-checked': isSelected } as const);
        return (
          <Touchable
            key={option.value}
            {...accessibilityProps}
            disabled={disabled}
            style={styles.target}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
          >
            {value === null && index > 0 && <View style={styles.separator} />}
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'text' : unselectedColor}
                maxFontSizeMultiplier={
                  options.length > 2 ? fontScaleLimits.fixed : fontScaleLimits.compact
                }
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.icon },
  separator: {
    position: 'absolute',
    start: 0,
    top: spacing.md,
    bottom: spacing.md,
    width: 1,
    backgroundColor: colors.borderStrong,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
}));
