import { createSlice } from '@reduxjs/toolkit';
import { type } from 'superstruct';

export const savedRoutesSchema = type({});

export const savedRoutesSlice = createSlice({
  name: 'savedRoutes',
  initialState: {},
  reducers: {},
});
