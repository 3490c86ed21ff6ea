import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../toasts/useShowToast';
import type { Action } from './action';
import { useDataAccess } from './DataContext';

export type ActionOutcome<Result> =
  { succeeded: true; result: Result } | { succeeded: false };

/**
 * Returns a function that queues `action` and never rejects: a failure shows "Could not save".
 * Actions report expected refusals in their result, not by throwing.
 */
export const useAction = <Input, Result>(
  action: Action<Input, Result>,
): ((input: Input) => Promise<ActionOutcome<Result>>) => {
  const { t } = useTranslation();
  const { actionQueue } = useDataAccess();
  const showToast = useShowToast();
  return useCallback(
    async input => {
      try {
        return {
          succeeded: true,
          result: await actionQueue.runAction(action, input),
        };
      } catch {
        showToast({ message: t('common.saveFailed'), isError: true });
        return { succeeded: false };
      }
    },
    [action, actionQueue, showToast, t],
  );
};
