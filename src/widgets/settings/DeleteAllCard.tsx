import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { formatLastBackup } from '../../features/backup/backupWording';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { deleteAllData } from '../../features/settings/deleteAllData';
import { useSettings } from '../../features/settings/useSettings';
import { resetUiState } from '../../features/store/store';
import { useShowToast } from '../../features/toasts/useShowToast';
import { DeleteCard } from '../../shared/ui/DeleteRow';
import { useDialog } from '../../shared/ui/overlays/useDialog';

export const DeleteAllCard = (): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const { lastBackupAt } = useSettings();
  const { requestConfirmation } = useDialog();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const runDeleteAllData = useAction(deleteAllData);

  const confirmDeletion = async (): Promise<boolean> =>
    (await requestConfirmation({
      title: t('settings.deleteAll.firstTitle'),
      message: `${t('settings.deleteAll.firstMessage')}\n\n${formatLastBackup(formatter, lastBackupAt)}`,
      confirmLabel: t('settings.deleteAll.firstConfirm'),
      destructive: true,
    })) &&
    // Shorter than the first dialog, so that a double tap cannot confirm both.
    requestConfirmation({
      title: t('settings.deleteAll.secondTitle'),
      confirmLabel: t('settings.deleteAll.secondConfirm'),
      destructive: true,
    });

  const handlePress = async (): Promise<void> => {
    if (!(await confirmDeletion())) return;
    if (!(await runDeleteAllData()).succeeded) return;
    dispatch(resetUiState());
    showToast({ message: t('settings.deleteAll.done') });
  };

  return (
    <DeleteCard label={t('settings.deleteAll.label')} onPress={handlePress} />
  );
};
