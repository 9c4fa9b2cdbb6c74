// Whether and when walkers may enter a way, a gate or an area.
import { splitValues } from './tags.mjs';

/** From the most specific, which overrides the others. */
const ACCESS_KEYS = ['foot', 'access:foot', 'access'];
const CONDITIONAL_KEYS = ACCESS_KEYS.map((key) => `${key}:conditional`);
const ALLOWED_ACCESS = new Set(['yes', 'designated', 'permissive', 'official', 'public']);
const DENIED_ACCESS = new Set([
  'no',
  'private',
  'military',
  'restricted',
  'permit',
  'emergency',
  'members',
  'residents',
  'employees',
  'staff',
]);
const DISCOURAGED_ACCESS = new Set(['use_sidepath', 'discouraged', 'customers', 'delivery']);
const FREE_ENTRY_VALUES = new Set(['no', 'none', 'free', '0', 'donation']);

/** One `value @ condition` of a conditional tag. The condition runs up to the next value. */
const CONDITIONAL_RULE_PATTERN = /(\w+)\s*@\s*(.+?)\s*(?=;\s*\w+\s*@|;?\s*$)/g;
const VEHICLE_CONDITION_PATTERN = /weight|axleload|length|width|height|hazmat/;

/**
 * @typedef {object} Schedule
 * @property {string | null} name Of the way, gate or area.
 * @property {string} openingHours The tag's value, as mapped.
 * @property {boolean} isOpenByDefault
 * @property {{ isOpen: boolean, condition: string }[]} rules Each `condition` is in the syntax of
 *   `opening_hours`, and a later rule overrides an earlier one.
 */

/** @returns {'allowed' | 'destination' | 'denied' | 'discouraged' | null} */
export function getAccessLevel(tagValue) {
  const values = splitValues(tagValue);
  if (values.some((value) => ALLOWED_ACCESS.has(value))) return 'allowed';
  if (values.includes('destination')) return 'destination';
  if (values.some((value) => DENIED_ACCESS.has(value))) return 'denied';
  if (values.some((value) => DISCOURAGED_ACCESS.has(value))) return 'discouraged';
  return null;
}

/** Like `getAccessLevel`, for the most specific of the tags that apply to walkers. */
export function getFootAccess(tags) {
  const key = ACCESS_KEYS.find((accessKey) => tags[accessKey] && getAccessLevel(tags[accessKey]));
  return key ? getAccessLevel(tags[key]) : null;
}

/** Whether walkers pay to enter, or null if no tag says. `fee` may also be a price or hours. */
export function hasEntryFee(tags) {
  const fee = tags['fee:foot'] ?? tags['toll:foot'] ?? tags.fee ?? tags.toll ?? tags.charge;
  return fee === undefined || fee === 'unknown' ? null : !FREE_ENTRY_VALUES.has(fee);
}

export const isCustomersOnly = (tags) => (tags.foot ?? tags.access) === 'customers';

function parseConditionalRules(tagValue, isOpenValue) {
  return [...tagValue.matchAll(CONDITIONAL_RULE_PATTERN)]
    .filter(([, , condition]) => !VEHICLE_CONDITION_PATTERN.test(condition))
    .map(([, value, condition]) => ({
      isOpen: isOpenValue(value),
      condition: condition.replace(/^\((.*)\)$/, '$1'),
    }));
}

function createConditionalSchedule(tags, openingHours, { isOpenValue, isOpenOtherwise }) {
  const rules = parseConditionalRules(openingHours, isOpenValue);
  // Alone, "yes @ (08:00-20:00)" means that the other hours are closed.
  const isOpenByDefault = isOpenOtherwise ?? rules.some(({ isOpen }) => !isOpen);
  if (rules.every(({ isOpen }) => isOpen === isOpenByDefault)) return null;
  return { name: tags.name ?? null, openingHours, isOpenByDefault, rules };
}

function getAccessSchedule(tags) {
  const index = CONDITIONAL_KEYS.findIndex((key) => tags[key]);
  if (index < 0 || ACCESS_KEYS.slice(0, index).some((key) => tags[key])) return null;
  const openingHours = tags[CONDITIONAL_KEYS[index]];
  const access = getFootAccess(tags);
  // "delivery @ (06:00-11:00)" admits vans to a pedestrian street, and says nothing of walkers.
  const isAboutWalkers = /\b(?:yes|permissive|designated)\s*@/.test(openingHours);
  return createConditionalSchedule(tags, openingHours, {
    isOpenValue: (value) =>
      access === 'denied'
        ? getAccessLevel(value) === 'allowed'
        : getAccessLevel(value) !== 'denied',
    isOpenOtherwise: access === null && isAboutWalkers ? null : access !== 'denied',
  });
}

function getLockSchedule(tags) {
  if (!tags['locked:conditional']) return null;
  return createConditionalSchedule(tags, tags['locked:conditional'], {
    isOpenValue: (value) => value === 'no',
    isOpenOtherwise: tags.locked && tags.locked === 'no',
  });
}

function getOpeningSchedule(tags) {
  const openingHours = tags['opening_hours:foot'] ?? tags.opening_hours;
  if (!openingHours) return null;
  const rules = [{ isOpen: true, condition: openingHours }];
  return { name: tags.name ?? null, openingHours, isOpenByDefault: false, rules };
}

/** @returns {Schedule[]} */
export const listSchedules = (tags) =>
  [getOpeningSchedule(tags), getAccessSchedule(tags), getLockSchedule(tags)].filter(Boolean);

/** Whether walkers are kept out, with no hours at which a conditional tag lets them in. */
export const isAlwaysClosed = (tags) =>
  (getFootAccess(tags) === 'denied' && !getAccessSchedule(tags)) ||
  (tags.locked === 'yes' && !getLockSchedule(tags)) ||
  tags.opening_hours === 'closed' ||
  tags.opening_hours === 'off';
