import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './layout';
import type { ChoiceProps } from './option';

export const ChoiceChips = <Value,>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode => (
  <ChipRow role="radiogroup" aria-label={label}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={option.label}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipRow>
);
