import { createSlice } from '@reduxjs/toolkit';
import { type } from 'superstruct';

export const mapPreferencesSchema = type({});

export const mapPreferencesSlice = createSlice({
  name: 'mapPreferences',
  initialState: {},
  reducers: {},
});
