import { createSlice } from '@reduxjs/toolkit';

export const costPeriodSlice = createSlice({
  name: 'costPeriod',
  initialState: {},
  reducers: {},
});
