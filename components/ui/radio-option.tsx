import { radii, spacing } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

import { Icon } from './icon';
import { Row, type RowProps } from './row';

type RadioOptionProps = Omit<RowProps, 'trailing'> & { isSelected: boolean };

export function RadioOption({ isSelected, style, ...props }: RadioOptionProps) {
  const styles = useStyles();
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'primary' : 'neutral'}
      trailing={
        isSelected ? (
          <Icon name="check-circle" color="link" />
        ) : (
          <Icon name="radio-button-unchecked" />
        )
      }
      style={[styles.option, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  option: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding gives up the point that the border gains, so the content does not move.
  selected: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.lg - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
