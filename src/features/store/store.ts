import {
  combineSlices,
  configureStore,
  createAction,
  type Reducer,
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

/** Drops every reference to records that have been deleted or replaced. */
export const resetUiState = createAction('resetUiState');

/** The lock and the reminder problem describe the phone, so a reset keeps them. */
const selectDeviceState = ({
  appLock,
  reminder,
}: RootState): Partial<RootState> => ({
  appLock,
  reminder: { ...reminderSlice.getInitialState(), problem: reminder.problem },
});

const resettableReducer: Reducer<RootState> = (state, action) =>
  rootReducer(
    state && resetUiState.match(action) ? selectDeviceState(state) : state,
    action,
  );

export const createUiStore = (): Store<RootState> =>
  configureStore({
    reducer: resettableReducer,
    devTools: false,
    // A toast holds its button's callback. This state is never persisted.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false }),
  });

export const useUiState = useSelector.withTypes<RootState>();
