import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DateRange, LocalDate } from '../../shared/dates/localDate';

export const COST_VIEWS = ['month', 'cycle', 'year'] as const;
export const YEAR_BASES = ['year', 'fiscalYear', 'range'] as const;

export type CostSelection = {
  view: (typeof COST_VIEWS)[number];
  yearBasis: (typeof YEAR_BASES)[number];
  /** A date in the selected month or year; null follows today. */
  anchorDate: LocalDate | null;
  /** Null follows the latest cycle that has started. */
  cycleId: string | null;
  /** Used when yearBasis is `range`; null is the calendar year of anchorDate. */
  customRange: DateRange | null;
};

const initialState: CostSelection = {
  view: 'month',
  yearBasis: 'year',
  anchorDate: null,
  cycleId: null,
  customRange: null,
};

export const costPeriodSlice = createSlice({
  name: 'costPeriod',
  initialState,
  reducers: {
    updateCostSelection: (
      state,
      { payload }: PayloadAction<Partial<CostSelection>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { updateCostSelection } = costPeriodSlice.actions;
