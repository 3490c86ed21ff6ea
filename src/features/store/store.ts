import {
  combineSlices,
  configureStore,
  createAction,
  type Store,
} from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { costPeriodSlice } from '../costs/costPeriodSlice';
import { appLockSlice } from '../lock/appLockSlice';
import { reminderSlice } from '../reminders/reminderSlice';
import { sharedVisitSlice } from '../sharing/sharedVisitSlice';
import { toastSlice } from '../toasts/toastSlice';

const rootReducer = combineSlices(
  appLockSlice,
  costPeriodSlice,
  reminderSlice,
  sharedVisitSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** Drops every reference to records that have been deleted or replaced. The app stays unlocked. */
export const resetUiState = createAction('resetUiState');

export const createUiStore = (): Store<RootState> =>
  configureStore({
    reducer: (state: RootState | undefined, action) =>
      rootReducer(
        resetUiState.match(action) ? { appLock: state?.appLock } : state,
        action,
      ),
    devTools: false,
    // A toast holds its button's callback. This state is never persisted.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false }),
  });

export const useUiState = useSelector.withTypes<RootState>();
