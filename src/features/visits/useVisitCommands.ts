import { useDispatch } from 'react-redux';
import { sumAmounts } from '../../domain/costs/totals';
import type { VisitInput, VisitRecords } from '../../domain/visits/visitInput';
import { useDialog } from '../../shared/ui/overlays/useDialog';
import { useAction } from '../data/useAction';
import { useFormatter } from '../localisation/useFormatter';
import { useScheduleConfirmation } from '../medications/useScheduleConfirmation';
import { requestReminderOptIn } from '../reminders/reminderSlice';
import { setSharedVisit } from '../sharing/sharedVisitSlice';
import { useShowToast } from '../toasts/useShowToast';
import { deleteVisit, saveVisit } from './visitActions';
import { formatPlacementError } from './visitWording';

/** Returns a function that saves a visit, reports the outcome in a toast, and resolves to whether it was saved. */
export const useSaveVisit = (
  originCycleId: string | undefined,
): ((visit: VisitInput) => Promise<boolean>) => {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const confirmSchedule = useScheduleConfirmation();
  const runSave = useAction(saveVisit);

  return async visit => {
    for (const { schedule } of visit.prescriptions) {
      if (schedule && !(await confirmSchedule(schedule))) return false;
    }
    const outcome = await runSave({ ...visit, originCycleId });
    if (!outcome.succeeded) return false;
    const { result } = outcome;
    if (result.error) {
      showToast({
        message: formatPlacementError(formatter, result.error),
        isError: true,
      });
      return false;
    }
    showToast({
      message: t('visits.saved'),
      button: {
        label: t('common.share'),
        onPress: () => dispatch(setSharedVisit({ visit, cycle: result.cycle })),
      },
    });
    if (result.hasNewMedication) dispatch(requestReminderOptIn());
    return true;
  };
};

/** Returns a function that asks before deleting a visit, and resolves to whether it was deleted. */
export const useDeleteVisit = (): ((
  records: VisitRecords,
) => Promise<boolean>) => {
  const { t, formatMoney } = useFormatter();
  const { showDialog } = useDialog();
  const showToast = useShowToast();
  const runDelete = useAction(deleteVisit);

  return async ({ visit, expenses, embryoEntries, prescriptions }) => {
    const hasCosts = expenses.length > 0;
    const choice = await showDialog<'keepCosts' | 'deleteCosts'>({
      title: t('visits.delete.title'),
      message: [
        t('visits.delete.irreversible'),
        embryoEntries.length > 0 && t('visits.delete.embryos'),
        prescriptions.some(({ medicationId }) => medicationId !== null) &&
          t('visits.delete.medications'),
        hasCosts &&
          t('visits.delete.costs', {
            amount: formatMoney(sumAmounts(expenses)),
          }),
      ]
        .filter(Boolean)
        .join('\n'),
      choices: hasCosts
        ? [
            {
              value: 'keepCosts',
              label: t('visits.delete.keepCosts'),
              variant: 'danger',
            },
            {
              value: 'deleteCosts',
              label: t('visits.delete.withCosts'),
              variant: 'danger',
            },
          ]
        : [
            {
              value: 'keepCosts',
              label: t('common.delete'),
              variant: 'danger',
            },
          ],
    });
    if (choice === null) return false;
    const { succeeded } = await runDelete({
      visitId: visit.id,
      shouldDeleteCosts: choice === 'deleteCosts',
    });
    if (succeeded) showToast({ message: t('visits.deleted') });
    return succeeded;
  };
};
