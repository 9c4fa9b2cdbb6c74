import { getEdge, reverseArc } from '../regions/StreetGraph.js';

// Tobler's hiking function: speed is proportional to exp(-3.5 × |grade + 0.05|).
const SPEED_DECAY_PER_GRADE = 3.5;
const FASTEST_GRADE = -0.05;
/** About the steepest street. A higher grade is a flight of steps or an error of the model. */
const MAX_GRADE = 0.35;

/** Rise divided by length: negative downhill, and 0 where the elevation of an end is unknown. */
export function getArcGrade({ nodeElevationsM, arcHeadNodes, edgeLengthsM }, arc) {
  const riseM = nodeElevationsM[arcHeadNodes[arc]] - nodeElevationsM[arcHeadNodes[reverseArc(arc)]];
  const grade = riseM / edgeLengthsM[getEdge(arc)] || 0;
  return Math.min(Math.max(grade, -MAX_GRADE), MAX_GRADE);
}

const getGradeDurationFactor = (grade) =>
  Math.exp(SPEED_DECAY_PER_GRADE * (Math.abs(grade - FASTEST_GRADE) - Math.abs(FASTEST_GRADE)));

/** The time that `arc` takes, as a multiple of the time for its length on level ground. */
export const getDurationFactor = (graph, arc) => getGradeDurationFactor(getArcGrade(graph, arc));

/** The mean `getDurationFactor` of both directions, for a route that returns to its start. */
export function getRoundTripDurationFactor(graph, arc) {
  const grade = getArcGrade(graph, arc);
  return (getGradeDurationFactor(grade) + getGradeDurationFactor(-grade)) / 2;
}
