// The vocabulary that the build and the router share. Tiles store facts; the router derives costs.

/** Headings are stored clockwise from north, in this many steps per full turn. */
export const HEADING_COUNT = 256;
/** The stored value of a share that covers a whole edge. */
export const FULL_SHARE = 255;
/** The stored value of traffic level 1, the kerb of a typical main road in a city. */
export const TRAFFIC_LEVEL_SCALE = 100;
/** The component of an edge whose network is too small to route on. */
export const NO_COMPONENT = -1;
/** A route can start or end this far from the nearest way. */
export const MAX_SNAP_DISTANCE_M = 500;

export const WAY_TYPES = ['street', 'path', 'steps'];

/** The walkable `highway` values. */
export const HIGHWAY_CLASSES = [
  'footway',
  'path',
  'pedestrian',
  'steps',
  'living_street',
  'track',
  'cycleway',
  'residential',
  'unclassified',
  'bridleway',
  'road',
  'tertiary',
  'secondary',
  'primary',
  'service',
  'trunk',
];

export const EdgeFlag = {
  /** A trunk road that is not known to have room for walkers. */
  LAST_RESORT: 1 << 0,
  /** A through road on which the walker is in a traffic lane. */
  NO_SIDEWALK: 1 << 1,
  /** A driveway or a parking aisle. */
  PARKING_ACCESS: 1 << 2,
  /** A ford, or a way that walkers are asked to avoid, as with `foot=use_sidepath`. */
  DISCOURAGED: 1 << 3,
  LONG_TUNNEL: 1 << 4,
  GOLF_COURSE: 1 << 5,
  /** Steps, or a surface or barrier that stops a pram or a wheelchair. */
  WHEEL_UNFIT: 1 << 6,
  UNLIT: 1 << 7,
  /** Mostly inside a park or wood of 15 ha or more. */
  LARGE_PARK: 1 << 8,
};

export const ArcFlag = {
  STEPS: 1 << 0,
  /** The only way back from this arc is along its own edge. */
  DEAD_END: 1 << 1,
  WHEEL_UNFIT: 1 << 2,
};
