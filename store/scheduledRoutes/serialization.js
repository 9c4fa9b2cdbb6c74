import pLimit from 'p-limit';

const runInSequence = pLimit(1);

/**
 * Makes an async thunk wait for every earlier one, so that no two of them change the system's
 * reminders and events at once. A serialized thunk must not await another.
 */
export function serializeThunk(thunk) {
  return (...thunkArguments) => runInSequence(thunk, ...thunkArguments);
}
