import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { nowMs: 0, isOnline: true, isForeground: true },
  reducers: {
    setCurrentTime(device, action) {
      device.nowMs = action.payload;
    },
    setIsOnline(device, action) {
      device.isOnline = action.payload;
    },
    setIsForeground(device, action) {
      device.isForeground = action.payload;
    },
  },
  selectors: {
    /** Epoch milliseconds, updated every minute and on return to the foreground. */
    selectNowMs: (device) => device.nowMs,
    selectIsOnline: (device) => device.isOnline,
    selectIsForeground: (device) => device.isForeground,
  },
});

export const { setCurrentTime, setIsOnline, setIsForeground } = deviceSlice.actions;
export const { selectNowMs, selectIsOnline, selectIsForeground } = deviceSlice.selectors;
