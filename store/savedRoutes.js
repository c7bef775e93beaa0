import { createSlice } from '@reduxjs/toolkit';
import { array, string } from 'superstruct';

export const savedRoutesSchema = array(string());

export const savedRoutesSlice = createSlice({
  name: 'savedRoutes',
  initialState: [],
  reducers: {
    toggleSavedRoute: (routeIds, { payload: routeId }) =>
      routeIds.includes(routeId) ? routeIds.filter((id) => id !== routeId) : [...routeIds, routeId],
  },
});

export const { toggleSavedRoute } = savedRoutesSlice.actions;
export const selectSavedRouteIds = savedRoutesSlice.selectSlice;
