// Importing this module starts every test on fake timers, at 06:00 on Wednesday 13 January 2027.
import { act } from '@testing-library/react-native';

/** Returns a local `HH:MM` time on the test's first day, or `dayOffset` days later. */
export function createLocalTime(clockTime, { dayOffset = 0 } = {}) {
  return new Date(2027, 0, 13 + dayOffset, ...clockTime.split(':').map(Number));
}

/** Advances the clock, then runs the work that the resulting render starts. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Runs pending promises and due timers without advancing the clock. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => {
  jest.useFakeTimers({
    now: createLocalTime('06:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(() => jest.clearAllTimers());
