import CheapRuler from 'cheap-ruler';
import { MICRODEGREES_PER_DEGREE } from '../regions/StreetGraph.js';

const FULL_CIRCLE_E6 = 360 * MICRODEGREES_PER_DEGREE;

/** Measures between a graph's nodes, in a plane that is true to scale at one latitude. */
export class NodeRuler {
  #latsE6;
  #lonsE6;
  #metersPerLatE6;
  #metersPerLonE6;

  constructor(graph, lat) {
    const ruler = new CheapRuler(lat, 'meters');
    this.#latsE6 = graph.nodeLatsE6;
    this.#lonsE6 = graph.nodeLonsE6;
    this.#metersPerLatE6 = ruler.distance([0, 0], [0, 1]) / MICRODEGREES_PER_DEGREE;
    this.#metersPerLonE6 = ruler.distance([0, 0], [1, 0]) / MICRODEGREES_PER_DEGREE;
  }

  #getEastingM(fromNode, toNode) {
    let deltaE6 = this.#lonsE6[toNode] - this.#lonsE6[fromNode];
    if (Math.abs(deltaE6) > FULL_CIRCLE_E6 / 2) deltaE6 -= Math.sign(deltaE6) * FULL_CIRCLE_E6;
    return deltaE6 * this.#metersPerLonE6;
  }

  #getNorthingM(fromNode, toNode) {
    return (this.#latsE6[toNode] - this.#latsE6[fromNode]) * this.#metersPerLatE6;
  }

  getDistanceM(fromNode, toNode) {
    const eastingM = this.#getEastingM(fromNode, toNode);
    const northingM = this.#getNorthingM(fromNode, toNode);
    return Math.sqrt(eastingM * eastingM + northingM * northingM);
  }

  /** The area of the polygon whose corners are `nodes`, by the shoelace formula. */
  getAreaM2(nodes) {
    const [origin] = nodes;
    let doubleAreaM2 = 0;
    for (let i = 2; i < nodes.length; i++) {
      doubleAreaM2 +=
        this.#getEastingM(origin, nodes[i - 1]) * this.#getNorthingM(origin, nodes[i]) -
        this.#getEastingM(origin, nodes[i]) * this.#getNorthingM(origin, nodes[i - 1]);
    }
    return Math.abs(doubleAreaM2) / 2;
  }
}
