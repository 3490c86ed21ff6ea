import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { MINUTE_MS } from '../../shared/dates/localDate';
import { setHighlightedDose } from '../reminders/reminderSlice';
import { useUiState } from '../store/store';

const HIGHLIGHT_TIMEOUT_MS = 30 * MINUTE_MS;

/** The dose of the tapped notification, until the screen loses focus or the timeout elapses. */
export const useHighlightedDoseId = (): string | undefined => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const highlightedDose = useUiState(state => state.reminder.highlightedDose);

  useEffect(() => {
    if (highlightedDose === null) return undefined;
    const clearHighlight = (): void => {
      dispatch(setHighlightedDose(null));
    };
    const timer = setTimeout(clearHighlight, HIGHLIGHT_TIMEOUT_MS);
    const unsubscribe = navigation.addListener('blur', clearHighlight);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [dispatch, highlightedDose, navigation]);

  return highlightedDose?.id;
};
