import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useSettings } from '../settings/useSettings';
import { useUiState } from '../store/store';
import { setRequestedTab } from './reminderSlice';

/** Opens the tab that a tapped notification asked for, once navigation is ready. */
export const useReminderNavigation = (): void => {
  const navigation = useContext(NavigationContainerRefContext);
  const requestedTab = useUiState(state => state.reminder.requestedTab);
  const { onboarded } = useSettings();
  const dispatch = useDispatch();

  useEffect(() => {
    if (!navigation || requestedTab === null) return;
    const openTab = (): void => {
      dispatch(setRequestedTab(null));
      // Popping lets an open form ask before its changes are discarded.
      if (onboarded)
        navigation.dispatch(
          StackActions.popTo('Tabs', { screen: requestedTab }),
        );
    };
    if (!navigation.isReady()) return navigation.addListener('ready', openTab);
    openTab();
  }, [dispatch, navigation, onboarded, requestedTab]);
};
