import { EdgeFlag } from '../../functions/regions/edgeFacts.js';
import { getFootAccess, listSchedules } from './accessTags.mjs';
import {
  getHighwayClass,
  getSidewalkStatus,
  isLastResort,
  isThroughRoad,
  isTunnel,
} from './footAccess.mjs';
import { isSet } from './tags.mjs';
import { isWheelUnfit } from './wheelAccess.mjs';

const LONG_TUNNEL_MIN_LENGTH_M = 80;

const PATH_HIGHWAYS = new Set(['footway', 'path', 'pedestrian', 'track', 'cycleway', 'bridleway']);
const MINOR_STREET_HIGHWAYS = new Set(['living_street', 'residential', 'unclassified', 'tertiary']);
const PARKING_ACCESS_SERVICES = new Set(['driveway', 'parking_aisle', 'parking', 'drive-through']);
const SIDEWALK_KINDS = new Set(['sidewalk', 'crossing', 'traffic_island']);
const STRUCTURE_KEYS = ['bridge', 'tunnel', 'covered', 'embankment', 'cutting'];
const UNLIT_VALUES = new Set(['no', 'disused']);

/** What the tags of a way, and of the gates and grounds on it, say. */
export class WayProfile {
  constructor(fields) {
    this.name = fields.name; // Null if it has none.
    this.highwayClass = fields.highwayClass;
    this.wayType = fields.wayType;
    this.flags = fields.flags; // A sum of EdgeFlag values.
    this.schedules = fields.schedules;
    this.isLit = fields.isLit; // Null if untagged.
    this.isPublic = fields.isPublic; // Open to walkers whatever grounds it crosses.
    this.isThroughRoad = fields.isThroughRoad;
    this.isTunnel = fields.isTunnel;
    this.isStructure = fields.isStructure; // Above or below what an elevation model shows.
    this.isTowpath = fields.isTowpath;
    this.isSidewalk = fields.isSidewalk; // A separately mapped sidewalk or crossing.
    this.isMinorStreet = fields.isMinorStreet; // Its centre line can stand for its sidewalks.
  }

  /** Returns a changed copy, since the edges of a way share one profile. */
  with(changes) {
    return Object.assign(new WayProfile(this), changes);
  }
}

/** A bridge or a tunnel may cross closed grounds. One that starts inside them loses its approach. */
const isPublicWay = (tags) =>
  isThroughRoad(tags) || getFootAccess(tags) === 'allowed' || isSet(tags.bridge) || isTunnel(tags);

function getFlags(tags, lengthM) {
  const sidewalk = getSidewalkStatus(tags);
  const isInTrafficLane =
    sidewalk === 'absent' ||
    (sidewalk === 'separate' && !MINOR_STREET_HIGHWAYS.has(getHighwayClass(tags)));

  let flags = 0;
  if (isLastResort(tags)) flags |= EdgeFlag.LAST_RESORT;
  if (isThroughRoad(tags) && isInTrafficLane) flags |= EdgeFlag.NO_SIDEWALK;
  if (PARKING_ACCESS_SERVICES.has(tags.service)) flags |= EdgeFlag.PARKING_ACCESS;
  if (getFootAccess(tags) === 'discouraged' || isSet(tags.ford)) flags |= EdgeFlag.DISCOURAGED;
  if (isTunnel(tags) && lengthM >= LONG_TUNNEL_MIN_LENGTH_M) flags |= EdgeFlag.LONG_TUNNEL;
  if (isSet(tags.golf) && getFootAccess(tags) !== 'allowed') flags |= EdgeFlag.GOLF_COURSE;
  if (isWheelUnfit(tags)) flags |= EdgeFlag.WHEEL_UNFIT;
  return flags;
}

/** @returns {WayProfile} The profile of a way of `lengthM` for which `isWalkableWay` holds. */
export function getWayProfile(tags, lengthM) {
  const highwayClass = getHighwayClass(tags);
  const flags = getFlags(tags, lengthM);
  const schedules = listSchedules(tags);
  const isPath = PATH_HIGHWAYS.has(highwayClass);
  const isSidewalk =
    isPath && [tags.footway, tags.path, tags.cycleway].some((kind) => SIDEWALK_KINDS.has(kind));
  const levelWayType = isPath && !isSidewalk ? 'path' : 'street';
  return new WayProfile({
    name: tags.name ?? (isThroughRoad(tags) ? tags.ref?.split(';')[0] : null) ?? null,
    highwayClass,
    wayType: highwayClass === 'steps' ? 'steps' : levelWayType,
    flags,
    schedules,
    isLit: tags.lit ? !UNLIT_VALUES.has(tags.lit) : null,
    isPublic: isPublicWay(tags),
    isThroughRoad: isThroughRoad(tags),
    isTunnel: isTunnel(tags),
    isStructure: STRUCTURE_KEYS.some((key) => isSet(tags[key])) || tags.man_made === 'pier',
    isTowpath: tags.towpath === 'yes',
    isSidewalk,
    isMinorStreet: MINOR_STREET_HIGHWAYS.has(highwayClass) && flags === 0 && schedules.length === 0,
  });
}
