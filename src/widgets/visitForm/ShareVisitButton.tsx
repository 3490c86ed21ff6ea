import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { useFormatter } from '../../features/localisation/useFormatter';
import { setSharedVisit } from '../../features/sharing/sharedVisitSlice';
import {
  useVisitForm,
  useVisitPlacements,
} from '../../features/visits/VisitFormContext';
import { IconButton } from '../../shared/ui/IconButton';

/** Shares what the form shows, saved or not. */
export const ShareVisitButton = (): ReactNode => {
  const { t } = useFormatter();
  const { form } = useVisitForm();
  const placement = useVisitPlacements().visit;
  const dispatch = useDispatch();
  return (
    <IconButton
      icon={Share}
      label={t('common.share')}
      disabled={placement.error !== null}
      onPress={form.handleSubmit(visit => {
        if (!placement.error)
          dispatch(setSharedVisit({ visit, cycle: placement.cycle }));
      })}
    />
  );
};
