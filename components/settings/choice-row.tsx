import { useState } from 'react';

import { RadioGroup, type Choice } from '@/components/ui/radio-group';
import { Row, type RowProps } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';

type ChoiceRowProps<Value> = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that names the current choice and opens a sheet to change it. */
export function ChoiceRow<Value extends string>({
  choices,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedTitle = choices.find((choice) => choice.value === value)?.title;

  function selectChoice(selected: Value) {
    setIsOpen(false);
    if (selected !== value) onChange(selected);
  }

  return (
    <>
      <Row hasChevron subtitle={selectedTitle} onPress={() => setIsOpen(true)} {...rowProps} />
      <Sheet isOpen={isOpen} title={rowProps.title} onClose={() => setIsOpen(false)}>
        <RadioGroup choices={choices} value={value} onChange={selectChoice} />
      </Sheet>
    </>
  );
}
