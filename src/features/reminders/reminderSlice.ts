import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../../shared/dates/localDate';
import type { LogDoseResult } from '../doses/doseActions';
import type { TabRoutes } from '../navigation/routes';
import type { ReminderProblem } from './reminderProblem';
import type { SnoozeResult } from './snoozeDose';

/** The dose of a tapped notification. `id` and `date` are those of its ScheduledDose. */
export type HighlightedDose = { id: string; date: LocalDate };

/** The result of pressing a notification's button. */
export type ButtonResult = LogDoseResult | SnoozeResult | 'saveFailed';

type ReminderSliceState = {
  highlightedDose: HighlightedDose | null;
  /** Held until the navigator is mounted, which can be after an unlock. */
  requestedTab: keyof TabRoutes | null;
  /** Held until it has been shown. */
  buttonResult: ButtonResult | null;
  /** Undefined until the first re-plan has finished. */
  problem: ReminderProblem | null | undefined;
  isOptInRequested: boolean;
};

const initialState: ReminderSliceState = {
  highlightedDose: null,
  requestedTab: null,
  buttonResult: null,
  problem: undefined,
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
    setRequestedTab: (
      state,
      { payload }: PayloadAction<keyof TabRoutes | null>,
    ) => ({ ...state, requestedTab: payload }),
    setButtonResult: (
      state,
      { payload }: PayloadAction<ButtonResult | null>,
    ) => ({ ...state, buttonResult: payload }),
    setReminderProblem: (
      state,
      { payload }: PayloadAction<ReminderProblem | null>,
    ) => ({
      ...state,
      problem: payload,
      isOptInRequested:
        state.isOptInRequested && payload === 'permissionNotRequested',
    }),
    /** Dispatched after a new medication is saved. It has no effect once the system has asked. */
    requestReminderOptIn: state => ({
      ...state,
      isOptInRequested: state.problem === 'permissionNotRequested',
    }),
    dismissReminderOptIn: state => ({ ...state, isOptInRequested: false }),
  },
});

export const {
  setHighlightedDose,
  setRequestedTab,
  setButtonResult,
  setReminderProblem,
  requestReminderOptIn,
  dismissReminderOptIn,
} = reminderSlice.actions;
