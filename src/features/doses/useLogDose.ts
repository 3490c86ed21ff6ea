import type { Dose } from '../../domain/doses/doses';
import { useDialog } from '../../shared/ui/overlays/useDialog';
import { useToday } from '../clock/useClock';
import { useAction } from '../data/useAction';
import { useFormatter } from '../localisation/useFormatter';
import { logDose, type LogDoseInput } from './doseActions';
import { formatDoseTitle } from './doseWording';

type LogDose = (dose: Dose, status: LogDoseInput['status']) => Promise<boolean>;

/** Returns a function that logs a dose, asking first if it is an early one-off, and resolves to whether it did. */
export const useLogDose = (): LogDose => {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const { requestConfirmation } = useDialog();
  const runLogDose = useAction(logDose);

  const confirmEarlyLog: LogDose = (dose, status) =>
    requestConfirmation({
      title:
        dose.date === today
          ? t('doses.early.title', { time: dose.time })
          : t('doses.early.titleWithDate', {
              date: formatter.formatDate(dose.date, 'weekdayDayMonth'),
              time: dose.time,
            }),
      message: t('doses.early.message', {
        dose: formatDoseTitle(formatter, dose),
      }),
      confirmLabel: t(`doses.early.confirm.${status}`),
    });

  return async (dose, status) => {
    const input = { doseId: dose.id, status };
    let outcome = await runLogDose(input);
    const isTooEarly = outcome.succeeded && outcome.result === 'tooEarly';
    if (isTooEarly && (await confirmEarlyLog(dose, status)))
      outcome = await runLogDose({ ...input, isEarlyConfirmed: true });
    return outcome.succeeded && outcome.result === 'logged';
  };
};
