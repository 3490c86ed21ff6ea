import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ToastContent = {
  message: string;
  isError?: boolean;
  button?: { label: string; accessibilityLabel?: string; onPress: () => void };
};

/** shownCount distinguishes consecutive toasts that have the same content. */
type ToastSliceState = { current: ToastContent | null; shownCount: number };

const initialState: ToastSliceState = { current: null, shownCount: 0 };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    presentToast: (state, { payload }: PayloadAction<ToastContent>) => ({
      current: payload,
      shownCount: state.shownCount + 1,
    }),
    clearToast: state => ({ ...state, current: null }),
  },
});

export const { presentToast, clearToast } = toastSlice.actions;
