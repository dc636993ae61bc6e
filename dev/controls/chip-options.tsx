import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';

type ChipOptionsProps<Value> = {
  options: readonly { value: Value; label: string }[];
  selected?: Value;
  disabled?: boolean;
  onPress: (value: Value) => void;
};

export function ChipOptions<Value>({
  options,
  selected,
  disabled,
  onPress,
}: ChipOptionsProps<Value>) {
  return (
    <View style={styles.options}>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === selected}
          disabled={disabled}
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
