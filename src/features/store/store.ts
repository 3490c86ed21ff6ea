import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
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

export const createUiStore = (): Store<RootState> =>
  configureStore({
    reducer: rootReducer,
    devTools: false,
    // A toast holds its button's callback. This state is never persisted.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false }),
  });

export const useUiState = useSelector.withTypes<RootState>();
