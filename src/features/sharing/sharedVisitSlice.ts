import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SharedVisit } from '../visits/visitShareText';

type SharedVisitSliceState = { current: SharedVisit | null };

const initialState: SharedVisitSliceState = { current: null };

/** The visit in the share sheet. It is held here because the toast offers Share after the form has closed. */
export const sharedVisitSlice = createSlice({
  name: 'sharedVisit',
  initialState,
  reducers: {
    setSharedVisit: (_, { payload }: PayloadAction<SharedVisit | null>) => ({
      current: payload,
    }),
  },
});

export const { setSharedVisit } = sharedVisitSlice.actions;
