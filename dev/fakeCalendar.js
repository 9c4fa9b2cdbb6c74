import { assertGranted, createFakePermission } from './fakePermission';

/** An in-memory calendar. */
export function createFakeCalendar() {
  const permission = createFakePermission();
  const eventsById = new Map();
  let eventCount = 0;

  return {
    ...permission,
    async createEvent(event) {
      await assertGranted(permission, 'calendar');
      eventCount += 1;
      const id = `event-${eventCount}`;
      eventsById.set(id, { id, ...event });
      return id;
    },
    async deleteEvent(eventId) {
      await assertGranted(permission, 'calendar');
      eventsById.delete(eventId);
    },

    getEvents: () => [...eventsById.values()],
  };
}
