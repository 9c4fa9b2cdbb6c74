// The same functions throw when imported from 'expo-calendar', whose object API Expo Go lacks.
import * as Calendar from 'expo-calendar/legacy';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

async function findWritableCalendar() {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarAsync();

  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
  if (writableCalendars.length === 0) {
    throw new Error(`None of the device's ${calendars.length} calendars allows modifications.`);
  }
  return (
    writableCalendars.find(({ isPrimary, isVisible }) => isPrimary && isVisible) ??
    writableCalendars.find(({ isVisible }) => isVisible) ??
    writableCalendars[0]
  );
}

async function createEvent({ title, notes, location, startMs, endMs }) {
  const calendar = await findWritableCalendar();
  const [{ timeZone }] = getCalendars();
  return Calendar.createEventAsync(calendar.id, {
    title,
    notes,
    location,
    startDate: new Date(startMs),
    endDate: new Date(endMs),
    timeZone,
  });
}

async function isEventMissing(eventId) {
  try {
    await Calendar.getEventAsync(eventId);
    return false;
  } catch (error) {
    return error.code === 'E_EVENT_NOT_FOUND';
  }
}

async function deleteEvent(eventId) {
  try {
    await Calendar.deleteEventAsync(eventId);
  } catch (error) {
    // Android rejects with one code for both a missing event and a failed deletion.
    if (!(await isEventMissing(eventId))) throw error;
  }
}

export function createCalendar() {
  return {
    getPermission: async () => (await Calendar.getCalendarPermissionsAsync()).status,
    requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).status,
    createEvent,
    deleteEvent,
  };
}
