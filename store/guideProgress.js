import { createSlice } from '@reduxjs/toolkit';
import { nullable, string, type } from 'superstruct';

export const guideProgressSchema = type({ lastPageId: nullable(string()) });

export const guideProgressSlice = createSlice({
  name: 'guideProgress',
  initialState: { lastPageId: null },
  reducers: {
    setLastPageId(progress, action) {
      progress.lastPageId = action.payload;
    },
  },
  selectors: {
    selectLastPageId: (progress) => progress.lastPageId,
  },
});

export const { setLastPageId } = guideProgressSlice.actions;
export const { selectLastPageId } = guideProgressSlice.selectors;
