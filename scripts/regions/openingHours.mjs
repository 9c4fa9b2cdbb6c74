// Evaluates schedules in the build, so that neither the functions nor the app need the parser.
import getTimeZone from '@photostructure/tz-lookup';
import { range } from 'd3-array';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { nextMonday } from 'date-fns/nextMonday';
import memoize from 'lodash/memoize.js';
import OpeningHours from 'opening_hours';
import { getTimes as getSunTimes } from 'suncalc';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const MS_PER_MINUTE = 60_000;
/** The parser needs a country to read `PH`. Any will do, since the weeks used have no holiday. */
const HOLIDAY_LOCATION = { address: { country_code: 'de', state: 'Berlin' } };
/** `sunset`, or `(sunset-00:30)`. */
const SUN_EVENT_PATTERN =
  /\(\s*(dawn|sunrise|sunset|dusk)\s*([+-])\s*(\d\d?):(\d\d)\s*\)|\b(dawn|sunrise|sunset|dusk)\b/gi;

const parseHours = (condition) => new OpeningHours(condition, HOLIDAY_LOCATION);

/** Returns the start of a week in the middle of a month of this year that has no public holiday. */
const getTypicalMonday = memoize((month) => {
  const holidays = parseHours('PH');
  const middleMonday = nextMonday(new Date(new Date().getFullYear(), month, 8));
  return [0, -1, 1, 2]
    .map((weekCount) => addWeeks(middleMonday, weekCount))
    .find((monday) => holidays.getOpenIntervals(monday, addWeeks(monday, 1)).length === 0);
});

/**
 * The parser would give the sun's times in the time zone of the build, not in that of the place.
 */
function replaceSunEvents(condition, date, { lat, lon }) {
  return condition.replace(SUN_EVENT_PATTERN, (match, offsetEvent, sign, hours, minutes, event) => {
    const eventTime = getSunTimes(date, lat, lon)[(event ?? offsetEvent).toLowerCase()];
    const offsetMinutes = event ? 0 : Number(`${sign}1`) * (hours * 60 + Number(minutes));
    return new Date(eventTime.getTime() + offsetMinutes * MS_PER_MINUTE).toLocaleTimeString(
      'en-GB',
      {
        timeStyle: 'short',
        timeZone: getTimeZone(lat, lon),
      },
    );
  });
}

/** Lists the `[start, end]` of each run of ones. */
function listRuns(flags) {
  const runs = [];
  for (let start = flags.indexOf(1); start >= 0; start = flags.indexOf(1, runs.at(-1)[1])) {
    const end = flags.indexOf(0, start);
    runs.push([start, end < 0 ? flags.length : end]);
  }
  return runs;
}

function getOpenIntervals({ isOpenByDefault, rules }, monday, getHours) {
  const getMinuteOfWeek = (date) =>
    differenceInCalendarDays(date, monday) * MINUTES_PER_DAY +
    date.getHours() * 60 +
    date.getMinutes();
  const openMinutes = new Uint8Array(MINUTES_PER_WEEK).fill(isOpenByDefault);
  for (const { isOpen, condition } of rules) {
    const hours = getHours(condition, monday);
    for (const [start, end, isUnknown] of hours.getOpenIntervals(monday, addWeeks(monday, 1))) {
      if (isUnknown) throw new Error(`"${condition}" leaves it unknown whether the place is open.`);
      openMinutes.fill(isOpen, getMinuteOfWeek(start), getMinuteOfWeek(end));
    }
  }
  return listRuns(openMinutes);
}

/** Returns null for hours that cannot be read, or that name a sunset on a polar day. */
function getOpenIntervalsByMonth(schedule, position) {
  // Parsing is slow, and a condition with no sun event is the same in every month.
  const parseHoursOnce = memoize(parseHours);
  const getHours = (condition, monday) =>
    parseHoursOnce(replaceSunEvents(condition, monday, position));
  try {
    return range(12).map((month) => getOpenIntervals(schedule, getTypicalMonday(month), getHours));
  } catch {
    return null;
  }
}

const isAlwaysOpen = ({ openIntervalsByMonth }) =>
  openIntervalsByMonth?.every(([[start, end] = []]) => end - start === MINUTES_PER_WEEK);

/**
 * Returns `getAccessRestrictions(schedules)`, which lists `{ name, openingHours,
 * openIntervalsByMonth }` for each schedule near `position` that is not always open. Equal lists
 * of schedules give the same array.
 */
export function createRestrictionGetter(position) {
  const evaluateSchedule = memoize(
    (schedule) => getOpenIntervalsByMonth(schedule, position),
    ({ isOpenByDefault, rules }) => JSON.stringify([isOpenByDefault, rules]),
  );
  const createRestriction = (schedule) => ({
    name: schedule.name,
    openingHours: schedule.openingHours,
    openIntervalsByMonth: evaluateSchedule(schedule),
  });
  return memoize(
    (schedules) => schedules.map(createRestriction).filter((item) => !isAlwaysOpen(item)),
    (schedules) => (schedules.length === 0 ? '' : JSON.stringify(schedules)),
  );
}
