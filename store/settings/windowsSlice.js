import { createSlice } from '@reduxjs/toolkit';

function excludeWeekday(windows, weekday) {
  return windows.filter((outdoorWindow) => outdoorWindow.weekday !== weekday);
}

/** At most one window per `weekday`; null is the shared window. */
export const windowsSlice = createSlice({
  name: 'windows',
  initialState: [],
  reducers: {
    windowSaved(windows, { payload: { weekday, start, end, isEnabled = true } }) {
      const id = weekday === null ? 'shared' : `weekday-${weekday}`;
      return [...excludeWeekday(windows, weekday), { id, weekday, start, end, isEnabled }];
    },
    windowRemoved: (windows, { payload: weekday }) => excludeWeekday(windows, weekday),
  },
  selectors: { selectStoredWindows: (windows) => windows },
});

export const { windowSaved, windowRemoved } = windowsSlice.actions;
export const { selectStoredWindows } = windowsSlice.selectors;
