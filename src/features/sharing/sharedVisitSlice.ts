import { createSlice } from '@reduxjs/toolkit';

export const sharedVisitSlice = createSlice({
  name: 'sharedVisit',
  initialState: {},
  reducers: {},
});
