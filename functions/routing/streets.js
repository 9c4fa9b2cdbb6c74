const MIN_NAMED_RUN_LENGTH_M = 35;
const MIN_UNNAMED_RUN_LENGTH_M = 60;

function mergeEqualRuns(runs) {
  const mergedRuns = [];
  for (const run of runs) {
    const previous = mergedRuns.at(-1);
    const isSameWay = previous?.name === run.name && previous.wayType === run.wayType;
    if (isSameWay) previous.lengthM += run.lengthM;
    else mergedRuns.push(run);
  }
  return mergedRuns;
}

const shouldListRun = ({ name, wayType, lengthM }) =>
  wayType === 'steps' || lengthM >= (name ? MIN_NAMED_RUN_LENGTH_M : MIN_UNNAMED_RUN_LENGTH_M);

/**
 * Lists a route's runs of one name and way type, in order. A very short run becomes part of a
 * neighbouring one, but steps are always listed and never absorb a neighbour's start.
 * @param {import('./traceRoute.js').Span[]} spans
 * @returns {{ pointIndex: number, name: string | null, wayType: string }[]}
 */
export function listStreets(graph, spans) {
  const runs = mergeEqualRuns(
    spans.map(({ arc, lengthM, pointIndex }) => ({
      pointIndex,
      name: graph.getStreetName(arc),
      wayType: graph.getWayType(arc),
      lengthM,
    })),
  );

  const listedRuns = [];
  // Where the next listed run starts, while the short runs before it have no run to join.
  let pendingPointIndex = 0;
  runs.forEach((run, index) => {
    if (!shouldListRun(run)) return;
    run.pointIndex = pendingPointIndex ?? run.pointIndex;
    listedRuns.push(run);
    pendingPointIndex = run.wayType === 'steps' ? runs[index + 1]?.pointIndex : undefined;
  });

  return mergeEqualRuns(listedRuns.length > 0 ? listedRuns : runs).map(
    ({ pointIndex, name, wayType }) => ({ pointIndex, name, wayType }),
  );
}
