/** A named run shorter than this is the crossing of a wide road. */
const MIN_NAMED_RUN_LENGTH_M = 35;
/** An unnamed run shorter than this is a link between two streets, with nothing to call it by. */
const MIN_UNNAMED_RUN_LENGTH_M = 60;
/** A street that resumes within about a block is one entry. The turn cues describe the offset. */
const MAX_INTERRUPTION_M = 100;

/** Parts of one street are often mapped with and without accents or capitals. */
const nameCollator = new Intl.Collator('en', { sensitivity: 'base' });

const isSteps = ({ wayType }) => wayType === 'steps';

function isSameStreet(run, other) {
  if (isSteps(run) || isSteps(other)) return run.wayType === other.wayType;
  if (run.name === other.name) return run.name !== null || run.wayType === other.wayType;
  return (
    run.name?.length === other.name?.length && nameCollator.compare(run.name, other.name) === 0
  );
}

const shouldListRun = (run) =>
  isSteps(run) ||
  run.endM - run.startM >= (run.name ? MIN_NAMED_RUN_LENGTH_M : MIN_UNNAMED_RUN_LENGTH_M);

/** Lists the maximal runs of spans on one street. */
function listRuns(graph, spans) {
  const runs = [];
  for (const { arc, startM, lengthM, pointIndex, endPointIndex } of spans) {
    const previous = runs.at(-1);
    const [name, wayType] = [graph.getStreetName(arc), graph.getWayType(arc)];
    const run = { name, wayType, pointIndex, endPointIndex, startM, endM: startM + lengthM };
    if (previous && isSameStreet(previous, run)) extendRun(previous, run);
    else runs.push(run);
  }
  return runs;
}

function extendRun(run, { endM, endPointIndex }) {
  run.endM = endM;
  run.endPointIndex = endPointIndex;
}

/** Returns the index of the entry that `run` continues, or -1. No entry extends over steps. */
function findContinuedIndex(entries, run) {
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index];
    if (isSameStreet(entry, run)) return index;
    if (isSteps(entry) || isSteps(run) || run.startM - entry.startM > MAX_INTERRUPTION_M) break;
  }
  return -1;
}

/**
 * Lists a route's streets in order. A very short run becomes part of a neighbouring one, but steps
 * are always listed and keep their own length.
 * @param {import('./traceRoute.js').Span[]} spans
 * @returns {{ pointIndex: number, name: string | null, wayType: string }[]}
 */
export function listStreets(graph, spans) {
  const runs = listRuns(graph, spans);
  const entries = [];
  for (const run of runs.some(shouldListRun) ? runs.filter(shouldListRun) : runs) {
    const index = findContinuedIndex(entries, run);
    if (index < 0) {
      entries.push(run);
    } else {
      entries.splice(index + 1);
      extendRun(entries[index], run);
    }
  }

  return entries.map(({ pointIndex, name, wayType }, index) => {
    if (index === 0) return { pointIndex: 0, name, wayType };
    const previous = entries[index - 1];
    return { pointIndex: isSteps(previous) ? previous.endPointIndex : pointIndex, name, wayType };
  });
}
