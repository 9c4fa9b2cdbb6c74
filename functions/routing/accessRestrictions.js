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
  let offsetM = 0;
  for (const { arc, lengthM, pointIndex, endPointIndex } of spans) {
    const minEndM = offsetM - MAX_INTERRUPTION_M;
    offsetM += lengthM;
    for (const restriction of graph.getAccessRestrictions(arc)) {
      const passage = passages.find(
        ({ name, openingHours, endM }) =>
          name === restriction.name && openingHours === restriction.openingHours && endM >= minEndM,
      );
      if (passage) Object.assign(passage, { endPointIndex, endM: offsetM });
      else passages.push({ pointIndex, endPointIndex, ...restriction, endM: offsetM });
    }
  }
  return passages.map(({ endM, ...restriction }) => restriction);
}
