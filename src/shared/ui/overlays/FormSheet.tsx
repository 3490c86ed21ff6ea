import { useState, type ReactNode } from 'react';
import { Sheet } from './Sheet';
import { useDiscardConfirmation } from './useDiscardConfirmation';

export type SheetFormProps = {
  onDirtyChange: (isDirty: boolean) => void;
  /** Closes the sheet without asking, after a save or delete. */
  onDone: () => void;
};

type FormSheetProps = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: (formProps: SheetFormProps) => ReactNode;
};

/** An unpadded sheet that asks before it closes over unsaved input. */
export const FormSheet = ({
  children,
  ...sheetProps
}: FormSheetProps): ReactNode => {
  const [isDirty, setIsDirty] = useState(false);
  const confirmDiscard = useDiscardConfirmation();
  const requestClose = async (): Promise<void> => {
    if (await confirmDiscard()) sheetProps.onClose();
  };
  return (
    <Sheet
      {...sheetProps}
      unpadded
      onCloseRequest={isDirty ? requestClose : undefined}
    >
      {children({ onDirtyChange: setIsDirty, onDone: sheetProps.onClose })}
    </Sheet>
  );
};
