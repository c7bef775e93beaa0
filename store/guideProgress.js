import { createSlice } from '@reduxjs/toolkit';
import { type } from 'superstruct';

export const guideProgressSchema = type({});

export const guideProgressSlice = createSlice({
  name: 'guideProgress',
  initialState: {},
  reducers: {},
});
