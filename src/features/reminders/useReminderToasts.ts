import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useFormatter } from '../localisation/useFormatter';
import { useUiState } from '../store/store';
import { useShowToast } from '../toasts/useShowToast';
import { setButtonResult } from './reminderSlice';

/** Reports a scheduling failure and the result of a notification's button, on whichever screen is open. */
export const useReminderToasts = (): void => {
  const { t } = useFormatter();
  const showToast = useShowToast();
  const dispatch = useDispatch();
  const hasSchedulingFailed = useUiState(
    state => state.reminder.problem === 'schedulingFailed',
  );
  const buttonResult = useUiState(state => state.reminder.buttonResult);

  useEffect(() => {
    if (hasSchedulingFailed)
      showToast({
        message: t('reminders.problem.schedulingFailed.title'),
        isError: true,
      });
  }, [hasSchedulingFailed, showToast, t]);

  useEffect(() => {
    if (buttonResult === null) return;
    showToast(
      buttonResult === 'saveFailed'
        ? { message: t('common.saveFailed'), isError: true }
        : { message: t(`reminders.buttonResult.${buttonResult}`) },
    );
    dispatch(setButtonResult(null));
  }, [buttonResult, dispatch, showToast, t]);
};
