import { createSlice } from '@reduxjs/toolkit';
import { boolean, enums, type } from 'superstruct';

import { LANGUAGES } from '../domain/language';
import { UNIT_SYSTEMS } from '../domain/units';

export const settingsSchema = type({
  language: enums(LANGUAGES),
  units: enums(UNIT_SYSTEMS),
  hasAcceptedNotice: boolean(),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: 'en', units: 'metric', hasAcceptedNotice: false },
  reducers: {
    setLanguage(settings, action) {
      settings.language = action.payload;
    },
    setUnits(settings, action) {
      settings.units = action.payload;
    },
    acceptNotice(settings) {
      settings.hasAcceptedNotice = true;
    },
  },
  selectors: {
    selectLanguage: (settings) => settings.language,
    selectUnits: (settings) => settings.units,
    selectHasAcceptedNotice: (settings) => settings.hasAcceptedNotice,
  },
});

export const { setLanguage, setUnits, acceptNotice } = settingsSlice.actions;
export const { selectLanguage, selectUnits, selectHasAcceptedNotice } = settingsSlice.selectors;
