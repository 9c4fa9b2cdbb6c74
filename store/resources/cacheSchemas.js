// A cache entry is a reply plus the time of its receipt.
import pick from 'lodash/pick';
import * as v from '@badrap/valita';

import { isoTimeSchema } from '../schemas';
import {
  createAqiGridSchema,
  notFoundReplySchema,
  routeReplySchema,
  routesReplySchema,
} from './replySchemas';

/** Increment this when an entry's shape or key changes. Entries of other versions are removed. */
export const CACHE_VERSION = 2;

const cachedRouteSchema = routeReplySchema.extend({ fetchedAt: isoTimeSchema });

export const cachedRouteSetSchema = routesReplySchema.extend({
  routes: v.array(cachedRouteSchema),
  notFound: notFoundReplySchema.nullable(),
  fetchedAt: isoTimeSchema,
});

export const cachedAqiGridSchema = createAqiGridSchema({ receivedAt: isoTimeSchema });

/** Returns a copy of a ranked route without its derived fields. */
export function toStoredRoute(route) {
  return pick(route, Object.keys(cachedRouteSchema.shape));
}
