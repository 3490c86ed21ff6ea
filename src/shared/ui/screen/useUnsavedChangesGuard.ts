import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardConfirmation } from '../overlays/useDiscardConfirmation';

type UnsavedChangesGuard = {
  /** Goes back without asking, after a save or delete. Repeated calls do nothing. */
  closeForm: () => void;
};

/** Asks before the screen is left while `isDirty`. */
export const useUnsavedChangesGuard = (
  isDirty: boolean,
  onDiscard?: () => void,
): UnsavedChangesGuard => {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isClosing = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isClosing.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    closeForm: () => {
      if (isClosing.current) return;
      isClosing.current = true;
      navigation.goBack();
    },
  };
};
