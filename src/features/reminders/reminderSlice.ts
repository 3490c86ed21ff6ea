import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../../shared/dates/localDate';

/** The dose of a tapped notification. `id` and `date` are those of its ScheduledDose. */
export type HighlightedDose = { id: string; date: LocalDate };

type ReminderSliceState = {
  highlightedDose: HighlightedDose | null;
  isOptInRequested: boolean;
};

const initialState: ReminderSliceState = {
  highlightedDose: null,
  isOptInRequested: false,
};

export const reminderSlice = createSlice({
  name: 'reminder',
  initialState,
  reducers: {
    setHighlightedDose: (
      state,
      { payload }: PayloadAction<HighlightedDose | null>,
    ) => ({ ...state, highlightedDose: payload }),
    /** Dispatched after a new medication is saved. It has no effect once the user has opted in. */
    requestReminderOptIn: state => ({ ...state, isOptInRequested: true }),
  },
});

export const { setHighlightedDose, requestReminderOptIn } =
  reminderSlice.actions;
