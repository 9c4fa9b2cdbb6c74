import { createContext, useContext } from 'react';

export const NativeComponentsContext = createContext(null);

/** Returns the entry point's `{ MapView, Polyline, Marker, DateTimePicker }`. */
export function useNativeComponents() {
  return useContext(NativeComponentsContext);
}
