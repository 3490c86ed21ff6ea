import type { ReactNode } from 'react';
import { isMedicationRunning } from '../../../domain/medications/course';
import type { Medication } from '../../../domain/records/medication';
import { useToday } from '../../../features/clock/useClock';
import { useAction } from '../../../features/data/useAction';
import { useFormatter } from '../../../features/localisation/useFormatter';
import {
  deleteMedication,
  stopMedications,
} from '../../../features/medications/medicationActions';
import { DeleteRow } from '../../../shared/ui/DeleteRow';
import { useDialog } from '../../../shared/ui/overlays/useDialog';

type DeleteMedicationRowProps = {
  medication: Medication;
  /** Called once the medication has been deleted or stopped. */
  onComplete: () => void;
};

export const DeleteMedicationRow = ({
  medication,
  onComplete,
}: DeleteMedicationRowProps): ReactNode => {
  const { t } = useFormatter();
  const { showDialog } = useDialog();
  const isRunning = isMedicationRunning(medication, useToday());
  const runStop = useAction(stopMedications);
  const runDelete = useAction(deleteMedication);

  const confirmAndDelete = async (): Promise<void> => {
    const stopChoice = {
      value: 'stop',
      label: t('medications.delete.stopInstead'),
    } as const;
    const deleteChoice = {
      value: 'delete',
      label: t('common.delete'),
      variant: 'danger',
    } as const;
    const choice = await showDialog({
      title: t('medications.delete.title', { name: medication.name }),
      message: t('medications.delete.message'),
      choices: isRunning ? [stopChoice, deleteChoice] : [deleteChoice],
    });
    if (choice === null) return;
    const outcome =
      choice === 'stop'
        ? await runStop([medication.id])
        : await runDelete(medication.id);
    if (outcome.succeeded) onComplete();
  };

  return (
    <DeleteRow
      label={t('medications.delete.label')}
      onPress={confirmAndDelete}
    />
  );
};
