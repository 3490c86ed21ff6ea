import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { CardSection } from '../Card';
import { ChoiceChips } from '../ChoiceChips';
import type { ChoiceProps } from '../option';
import { FieldError } from './FieldError';

type ChipFieldProps<Value> = ChoiceProps<Value> & {
  error?: string;
  /** Fields that depend on the choice. */
  children?: ReactNode;
};

/** ChoiceChips under a visible label, for an unpadded card. */
export const ChipField = <Value,>({
  error,
  children,
  ...choiceProps
}: ChipFieldProps<Value>): ReactNode => (
  <CardSection>
    <AppText aria-hidden variant="caption" color="muted">
      {choiceProps.label}
    </AppText>
    <ChoiceChips {...choiceProps} />
    {error !== undefined && <FieldError error={error} />}
    {children}
  </CardSection>
);
