import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { toastSlice } from '../toasts/toastSlice';

const rootReducer = combineSlices(toastSlice);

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
