import { radii, sizes, type ColorName } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** `outlined` matches a secondary Button in the same row. */
  variant?: 'plain' | 'outlined';
};

export function IconButton({
  icon,
  label,
  color,
  variant = 'plain',
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === 'outlined' && styles.outlined, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    minWidth: 56,
    minHeight: sizes.button,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
