import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { useRunningMedications } from '../../../features/medications/useMedications';
import { useVisitForm } from '../../../features/visits/VisitFormContext';
import { createPrescriptionValues } from '../../../features/visits/visitFormValues';
import { useServices } from '../../../services/ServicesContext';
import { useDialog } from '../../../shared/ui/overlays/useDialog';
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
  const { requestConfirmation } = useDialog();
  const { data: runningMedications = [] } = useRunningMedications();

  const confirmAndRemove = async (index: number): Promise<void> => {
    const medicationId = form.getValues(`prescriptions.${index}.medicationId`);
    const medication = runningMedications.find(({ id }) => id === medicationId);
    const isConfirmed =
      !medication ||
      (await requestConfirmation({
        title: t('visits.prescriptions.removeTitle'),
        message: t('visits.prescriptions.removeMessage', {
          name: medication.name,
        }),
        confirmLabel: t('visits.remove'),
        destructive: true,
      }));
    if (isConfirmed) remove(index);
  };

  return (
    <>
      {fields.map(({ id }, index) => (
        <RemovableGroup
          key={id}
          title={t('visits.prescriptions.numbered', { number: index + 1 })}
          onRemove={() => confirmAndRemove(index)}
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
