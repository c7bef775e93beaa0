import { createSlice } from '@reduxjs/toolkit';
import { boolean, enums, nullable, number, size, string, tuple, type } from 'superstruct';

import { ROUTE_KINDS } from '../domain/routeTerrain';

export const OVERLAYS = ['ates', 'slope', 'none'];
export const PIN_LAYER_NAMES = ['report', 'webcam', 'station'];
export const LAYER_NAMES = [...ROUTE_KINDS, ...PIN_LAYER_NAMES];

const mapLayerNames = (value) => Object.fromEntries(LAYER_NAMES.map((name) => [name, value]));

export const mapPreferencesSchema = type({
  overlay: enums(OVERLAYS),
  shownLayers: type(mapLayerNames(boolean())),
  is3d: boolean(),
  camera: nullable(
    type({
      center: tuple([size(number(), -180, 180), size(number(), -90, 90)]),
      zoom: number(),
      bearing: number(),
      pitch: number(),
    }),
  ),
  selectedRouteId: nullable(string()),
});

export const mapPreferencesSlice = createSlice({
  name: 'mapPreferences',
  initialState: {
    overlay: 'ates',
    shownLayers: mapLayerNames(true),
    is3d: false,
    camera: null,
    selectedRouteId: null,
  },
  reducers: {
    setOverlay(preferences, action) {
      preferences.overlay = action.payload;
    },
    setLayerShown(preferences, { payload: { layerName, isShown } }) {
      preferences.shownLayers[layerName] = isShown;
    },
    setIs3d(preferences, action) {
      preferences.is3d = action.payload;
    },
    setCamera(preferences, action) {
      preferences.camera = action.payload;
    },
    setSelectedRouteId(preferences, action) {
      preferences.selectedRouteId = action.payload;
    },
  },
  selectors: {
    selectOverlay: (preferences) => preferences.overlay,
    selectShownLayers: (preferences) => preferences.shownLayers,
    selectIs3d: (preferences) => preferences.is3d,
    selectCamera: (preferences) => preferences.camera,
    selectSelectedRouteId: (preferences) => preferences.selectedRouteId,
  },
});

export const { setOverlay, setLayerShown, setIs3d, setCamera, setSelectedRouteId } =
  mapPreferencesSlice.actions;
export const { selectOverlay, selectShownLayers, selectIs3d, selectCamera, selectSelectedRouteId } =
  mapPreferencesSlice.selectors;
