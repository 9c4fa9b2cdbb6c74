// expo-calendar/legacy, as its CalendarModule.swift and CalendarModule.kt behave.
import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';

export const EntityTypes = { EVENT: 'event' };

const MAIN_CALENDAR = { id: 'main', allowsModifications: true, isVisible: true, isPrimary: true };
const HOLIDAY_CALENDAR = { id: 'holidays', allowsModifications: false, isVisible: true };

let status;
let eventsById;

beforeEach(() => {
  status = 'undetermined';
  eventsById = new Map();
});

function createCodedError(code) {
  return Object.assign(new Error(`expo-calendar failed with code "${code}".`), { code });
}

function requirePermission(callback) {
  return async (...callArguments) => {
    if (status !== 'granted') throw createCodedError('E_MISSING_PERMISSIONS');
    return callback(...callArguments);
  };
}

export const getCalendarPermissionsAsync = async () => ({ status });

export async function requestCalendarPermissionsAsync() {
  if (status === 'undetermined') status = 'granted';
  return { status };
}

export const getDefaultCalendarAsync = requirePermission(() => {
  if (Platform.OS !== 'ios') throw createCodedError('ERR_UNAVAILABLE');
  return MAIN_CALENDAR;
});

export const getCalendarsAsync = requirePermission(() => [HOLIDAY_CALENDAR, MAIN_CALENDAR]);

export const createEventAsync = requirePermission((calendarId, details) => {
  const id = uniqueId();
  eventsById.set(id, { ...details, id, calendarId });
  return id;
});

export const getEventAsync = requirePermission((id) => {
  if (eventsById.has(id)) return eventsById.get(id);
  throw createCodedError(Platform.OS === 'ios' ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND');
});

export const deleteEventAsync = requirePermission((id) => {
  if (!eventsById.delete(id) && Platform.OS === 'android')
    throw createCodedError('E_EVENT_NOT_DELETED');
});

export const calendarControls = {
  listEvents: () => [...eventsById.values()],
  deleteAllEvents: () => eventsById.clear(),
  revokePermission() {
    status = 'denied';
  },
};
