import { format } from 'date-fns/format';

import { fonts, radii, sizes, spacing } from '@/constants/theme';
import type { DateTimePickerProps } from '@/lib/services/types';
import { useTheme } from '@/lib/theme/use-theme';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export function BrowserDateTimePicker({ value, minimumDate, onChange }: DateTimePickerProps) {
  const { colors, scheme } = useTheme();

  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      data-testid="date-time-picker"
      value={format(value, INPUT_FORMAT)}
      min={minimumDate && format(minimumDate, INPUT_FORMAT)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        height: sizes.button,
        paddingInline: spacing.md,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: radii.button,
        background: colors.surface,
        color: colors.text,
        colorScheme: scheme,
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
