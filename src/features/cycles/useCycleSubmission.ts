import { useState } from 'react';
import type { CycleError } from '../../domain/cycles/cycleValidation';
import { useFormatter } from '../localisation/useFormatter';
import { formatCycleError } from './cycleWording';

type CycleSubmission = {
  errors: Partial<Record<CycleError['field'], string>>;
  isSubmitDisabled: boolean;
  submitForm: () => void;
};

/** Validation state for a sheet that ends a cycle. A missing outcome shows only after a submit attempt. */
export const useCycleSubmission = (
  error: CycleError | null,
  onValidSubmit: () => void,
): CycleSubmission => {
  const formatter = useFormatter();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isErrorVisible =
    error !== null && (isSubmitted || error.code !== 'outcomeRequired');
  return {
    errors: isErrorVisible
      ? { [error.field]: formatCycleError(formatter, error) }
      : {},
    isSubmitDisabled: isErrorVisible,
    submitForm: () => {
      setIsSubmitted(true);
      if (error === null) onValidSubmit();
    },
  };
};
