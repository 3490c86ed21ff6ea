import {
  isNewPastOneOff,
  type Schedule,
} from '../../domain/medications/createMedication';
import type { Medication } from '../../domain/records/medication';
import { useServices } from '../../services/ServicesContext';
import { useDialog } from '../../shared/ui/overlays/useDialog';
import { useFormatter } from '../localisation/useFormatter';
import { formatSchedule } from './scheduleWording';

/**
 * Returns a function that resolves to whether `schedule` should be saved. It asks about a one-off
 * in the past, which is usually a wrong date, such as today's for "tonight at 00:30".
 */
export const useScheduleConfirmation = (): ((
  schedule: Schedule,
  stored?: Medication,
) => Promise<boolean>) => {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useServices();
  const { requestConfirmation } = useDialog();

  return async (schedule, stored) => {
    if (!isNewPastOneOff(schedule, stored, clock.getNow())) return true;
    return requestConfirmation({
      title: t('medications.pastOneOff.title'),
      message: t('medications.pastOneOff.message', {
        schedule: formatSchedule(formatter, schedule),
      }),
      confirmLabel: t('medications.pastOneOff.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  };
};
