import { createContext, useMemo } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { DialogOptions } from './Dialog';

export const ShowDialogContext = createContext<
  ((options: DialogOptions<string>) => Promise<string | null>) | null
>(null);

type ConfirmOptions = Omit<DialogOptions<string>, 'choices'> & {
  confirmLabel: string;
  destructive?: boolean;
};

type DialogApi = {
  /** Resolves to the chosen value, or null when cancelled. */
  showDialog: <Choice extends string>(
    options: DialogOptions<Choice>,
  ) => Promise<Choice | null>;
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>;
};

export const useDialog = (): DialogApi => {
  const showDialog = useRequiredContext(
    ShowDialogContext,
    'ShowDialogContext',
  ) as DialogApi['showDialog'];
  return useMemo(
    () => ({
      showDialog,
      requestConfirmation: async ({
        confirmLabel,
        destructive,
        ...options
      }) => {
        const choice = await showDialog({
          ...options,
          choices: [
            {
              value: 'confirm',
              label: confirmLabel,
              variant: destructive ? 'danger' : 'tinted',
            },
          ],
        });
        return choice !== null;
      },
    }),
    [showDialog],
  );
};
