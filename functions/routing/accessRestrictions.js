/** A park's paths cross a road or leave its outline for less than this, with no new entrance. */
const MAX_INTERRUPTION_M = 200;

/**
 * Lists each point at which a route enters a gate, way or park that is not always open. A route
 * that passes one twice lists it twice, since it can close in between.
 * @param {import('./traceRoute.js').Span[]} spans
 * @returns {{ pointIndex, endPointIndex, name, openingHours, openIntervalsByMonth }[]}
 */
export function listAccessRestrictions(graph, spans) {
  const passages = [];
  for (const { arc, startM, lengthM, pointIndex, endPointIndex } of spans) {
    const minEndM = startM - MAX_INTERRUPTION_M;
    for (const restriction of graph.getAccessRestrictions(arc)) {
      const passage = passages.find(
        ({ name, openingHours, endM }) =>
          name === restriction.name && openingHours === restriction.openingHours && endM >= minEndM,
      );
      if (passage) Object.assign(passage, { endPointIndex, endM: startM + lengthM });
      else passages.push({ pointIndex, endPointIndex, ...restriction, endM: startM + lengthM });
    }
  }
  return passages.map(({ endM, ...restriction }) => restriction);
}
