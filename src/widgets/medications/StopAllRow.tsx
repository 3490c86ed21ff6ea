import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';
import type { Medication } from '../../domain/records/medication';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  resumeMedications,
  stopAllMedications,
} from '../../features/medications/medicationActions';
import { useShowToast } from '../../features/toasts/useShowToast';
import { ListRow } from '../../shared/ui/ListRow';
import { useDialog } from '../../shared/ui/overlays/useDialog';

type StopAllRowProps = { medications: readonly Medication[] };

export const StopAllRow = ({ medications }: StopAllRowProps): ReactNode => {
  const { t } = useFormatter();
  const { requestConfirmation } = useDialog();
  const showToast = useShowToast();
  const runStopAll = useAction(stopAllMedications);
  const runResume = useAction(resumeMedications);

  const confirmAndStop = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('medications.stopAll.title'),
      message: t('medications.stopAll.message', {
        names: medications
          .map(({ name }) => name)
          .join(t('medications.listSeparator')),
      }),
      confirmLabel: t('medications.stopAll.label'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await runStopAll();
    if (!outcome.succeeded) return;
    showToast({
      message: t('medications.stopAll.done'),
      button: {
        label: t('common.undo'),
        onPress: () => runResume(outcome.result),
      },
    });
  };

  return (
    <ListRow
      icon={CircleStop}
      title={t('medications.stopAll.label')}
      trailing={null}
      onPress={confirmAndStop}
    />
  );
};
