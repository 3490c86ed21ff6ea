import type { ReactNode } from 'react';
import {
  CYCLE_OUTCOMES,
  TREATMENT_TYPES,
  type CycleOutcome,
  type TreatmentType,
} from '../../domain/records/cycle';
import { useFormatter } from '../../features/localisation/useFormatter';
import { ChipField } from '../../shared/ui/fields/ChipField';
import type { ChoiceProps } from '../../shared/ui/option';

type FieldProps<Value> = Pick<ChoiceProps<Value>, 'value' | 'onChange'> & {
  error?: string;
};

export const TreatmentTypeField = (
  props: FieldProps<TreatmentType>,
): ReactNode => {
  const { t } = useFormatter();
  const options = TREATMENT_TYPES.map(value => ({
    value,
    label: t(`vocabulary.treatmentType.${value}`),
  }));
  return (
    <ChipField
      label={t('cycles.field.treatmentType')}
      options={options}
      {...props}
    />
  );
};

type OutcomeFieldProps = FieldProps<CycleOutcome> & {
  /** Omits `ongoing`, which an ended cycle cannot have. */
  isEnded: boolean;
};

export const OutcomeField = ({
  isEnded,
  ...props
}: OutcomeFieldProps): ReactNode => {
  const { t } = useFormatter();
  const options = CYCLE_OUTCOMES.filter(
    value => !isEnded || value !== 'ongoing',
  ).map(value => ({
    value,
    label: t(`vocabulary.outcome.${value}`),
  }));
  return (
    <ChipField label={t('cycles.field.outcome')} options={options} {...props} />
  );
};
