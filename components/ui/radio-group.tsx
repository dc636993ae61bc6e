import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import type { IconName } from './icon';
import { RadioOption } from './radio-option';

export type Choice<Value> = { value: Value; title: string; subtitle?: string; icon?: IconName };

type RadioGroupProps<Value> = {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function RadioGroup<Value extends string>({
  choices,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" style={styles.group}>
      {choices.map(({ value: choiceValue, ...choice }) => (
        <RadioOption
          key={choiceValue}
          isSelected={choiceValue === value}
          onPress={() => onChange(choiceValue)}
          {...choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
