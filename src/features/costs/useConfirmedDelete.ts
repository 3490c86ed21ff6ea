import { useDialog } from '../../shared/ui/overlays/useDialog';
import type { Action } from '../data/action';
import { useAction } from '../data/useAction';
import { useFormatter } from '../localisation/useFormatter';

/** Returns a function that asks, runs `deleteAction`, and calls `onDeleted` if it succeeds. */
export const useConfirmedDelete = (
  recordKind: 'expense' | 'repayment' | 'reimbursement',
  deleteAction: Action<string>,
): ((id: string, onDeleted: () => void) => Promise<void>) => {
  const { t } = useFormatter();
  const { requestConfirmation } = useDialog();
  const runDelete = useAction(deleteAction);
  return async (id, onDeleted) => {
    const isConfirmed = await requestConfirmation({
      title: t(`costs.${recordKind}.deleteTitle`),
      message: t(`costs.${recordKind}.deleteMessage`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed && (await runDelete(id)).succeeded) onDeleted();
  };
};
