import pick from 'lodash/pick';
import * as v from 'valibot';

import { isoTimeSchema } from '../schemas';
import { notFoundReplySchema, routeReplySchema, routesReplySchema } from './replySchemas';

const routeSchema = v.object({ ...routeReplySchema.entries, fetchedAt: isoTimeSchema });

/** Returns a copy of a ranked route without its derived fields. */
export function toStoredRoute(route) {
  return pick(route, Object.keys(routeSchema.entries));
}

export const routeSetSchema = v.object({
  routes: v.array(routeSchema),
  directRoute: routesReplySchema.entries.directRoute,
  notFound: v.nullable(notFoundReplySchema),
});
