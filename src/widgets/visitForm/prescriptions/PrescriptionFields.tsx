import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { useVisitForm } from '../../../features/visits/VisitFormContext';
import { createPrescriptionValues } from '../../../features/visits/visitFormValues';
import { useServices } from '../../../services/ServicesContext';
import { AddItemButton, RemovableGroup } from '../formParts';
import { PrescriptionRow } from './PrescriptionRow';

export const PrescriptionFields = (): ReactNode => {
  const { t } = useFormatter();
  const { createId } = useServices();
  const { form } = useVisitForm();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'prescriptions',
  });
  return (
    <>
      {fields.map(({ id }, index) => (
        <RemovableGroup
          key={id}
          title={t('visits.prescriptions.numbered', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <PrescriptionRow index={index} />
        </RemovableGroup>
      ))}
      <AddItemButton
        label={t('visits.prescriptions.add')}
        onPress={() => append(createPrescriptionValues(createId()))}
      />
    </>
  );
};
