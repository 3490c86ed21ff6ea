import type { CycleError } from '../../domain/cycles/cycleValidation';
import type { Action } from '../data/action';
import { useAction } from '../data/useAction';
import { useFormatter } from '../localisation/useFormatter';
import { useShowToast } from '../toasts/useShowToast';
import { formatCycleError } from './cycleWording';

/** Returns a function that runs `action`, shows any refusal as a toast, and resolves to whether it saved. */
export const useCycleAction = <Input>(
  action: Action<Input, CycleError | null>,
): ((input: Input) => Promise<boolean>) => {
  const formatter = useFormatter();
  const runAction = useAction(action);
  const showToast = useShowToast();
  return async input => {
    const outcome = await runAction(input);
    if (!outcome.succeeded) return false;
    const error = outcome.result;
    if (error)
      showToast({ message: formatCycleError(formatter, error), isError: true });
    return error === null;
  };
};
