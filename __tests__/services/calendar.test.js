import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createCalendar } from '../../services/calendar';

jest.mock('expo-calendar/legacy');
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/Montevideo' }],
}));

const EVENT = {
  title: 'Parque Rodó loop',
  notes: 'AQI 38',
  location: 'Pocitos',
  startMs: Date.parse('2027-01-08T10:00:00Z'),
  endMs: Date.parse('2027-01-08T10:36:00Z'),
};
const READ_ONLY_CALENDAR = { id: 'holidays', allowsModifications: false, isVisible: true };
const HIDDEN_CALENDAR = { id: 'hidden', allowsModifications: true, isVisible: false };
const VISIBLE_CALENDAR = { id: 'visible', allowsModifications: true, isVisible: true };
const PRIMARY_CALENDAR = { ...VISIBLE_CALENDAR, id: 'primary', isPrimary: true };

const calendar = createCalendar();

beforeEach(() => jest.resetAllMocks());

test('getPermission returns the calendar status', async () => {
  Calendar.getCalendarPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await calendar.getPermission()).toBe('denied');
});

test('requestPermission returns the calendar status', async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ status: 'granted' });

  expect(await calendar.requestPermission()).toBe('granted');
});

test("createEvent writes to the main calendar in the device's time zone", async () => {
  Calendar.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });
  Calendar.getCalendarsAsync.mockResolvedValue([VISIBLE_CALENDAR, PRIMARY_CALENDAR]);
  Calendar.createEventAsync.mockResolvedValue('event-1');

  expect(await calendar.createEvent(EVENT)).toBe('event-1');
  expect(Calendar.createEventAsync).toHaveBeenCalledWith(
    Platform.select({ ios: 'default', android: 'primary' }),
    {
      title: 'Parque Rodó loop',
      notes: 'AQI 38',
      location: 'Pocitos',
      startDate: new Date('2027-01-08T10:00:00Z'),
      endDate: new Date('2027-01-08T10:36:00Z'),
      timeZone: 'America/Montevideo',
    },
  );
});

if (Platform.OS === 'android') {
  test('createEvent uses a visible writable event calendar when none is primary', async () => {
    Calendar.getCalendarsAsync.mockResolvedValue([
      READ_ONLY_CALENDAR,
      HIDDEN_CALENDAR,
      VISIBLE_CALENDAR,
    ]);

    await calendar.createEvent(EVENT);

    expect(Calendar.getCalendarsAsync).toHaveBeenCalledWith('event');
    expect(Calendar.createEventAsync).toHaveBeenCalledWith('visible', expect.any(Object));
  });

  test('createEvent rejects when no calendar is writable', async () => {
    Calendar.getCalendarsAsync.mockResolvedValue([READ_ONLY_CALENDAR]);

    await expect(calendar.createEvent(EVENT)).rejects.toThrow('allows modifications');
  });
}

test('deleteEvent deletes by id', async () => {
  await calendar.deleteEvent('event-1');

  expect(Calendar.deleteEventAsync).toHaveBeenCalledWith('event-1');
});

test('deleteEvent resolves when the user already deleted the event', async () => {
  Calendar.deleteEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_DELETED' });
  Calendar.getEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_FOUND' });

  await expect(calendar.deleteEvent('event-1')).resolves.toBeUndefined();
});

test('deleteEvent rejects when the event still exists', async () => {
  Calendar.deleteEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_DELETED' });
  Calendar.getEventAsync.mockResolvedValue({ id: 'event-1' });

  await expect(calendar.deleteEvent('event-1')).rejects.toEqual({ code: 'E_EVENT_NOT_DELETED' });
});
