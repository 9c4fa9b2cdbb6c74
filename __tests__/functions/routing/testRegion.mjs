import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import CheapRuler from 'cheap-ruler';
import { createRegionStore } from '../../../functions/regions/regionStore.js';
import { createGetRoutes } from '../../../functions/routing/getRoutes.js';
import { compileRegion } from '../../../scripts/regions/compileRegion.mjs';
import { createOsmData } from '../../../scripts/regions/osmData.mjs';
import { writeCompiledRegions } from '../../../scripts/regions/writeCompiledRegions.mjs';

// Tests draw their maps in metres east and north of ORIGIN, as "x,y x,y …". Ways that have a point
// in common share a node there, and "?" is a node that the extract lacks.

const ORIGIN = [10, 45];
const ruler = new CheapRuler(ORIGIN[1], 'meters');

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'breezeway-test-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true }));

/** The directory is removed when the test file ends. */
export const createTemporaryDirectory = () => mkdtemp(path.join(rootDirectory, 'case-'));

export function getPosition(point) {
  const [lon, lat] = ruler.offset(ORIGIN, ...point.split(',').map(Number));
  return { lat, lon };
}

export function formatPoint([lat, lon]) {
  const x = Math.sign(lon - ORIGIN[0]) * ruler.distance(ORIGIN, [lon, ORIGIN[1]]);
  const y = Math.sign(lat - ORIGIN[1]) * ruler.distance(ORIGIN, [ORIGIN[0], lat]);
  return `${Math.round(x)},${Math.round(y)}`;
}

export const listPoints = ({ polyline }) => polyline.map(formatPoint);

export const createWay = (points, tags) => ({ type: 'way', points: points.split(' '), tags });
export const createStreet = (points, name) => createWay(points, { highway: 'residential', name });
export const createNode = (point, tags) => ({ type: 'node', points: [point], tags });

export function createMultipolygon({ outer, inner = [] }, tags) {
  const createMembers = (role, lines) => lines.map((points) => ({ role, way: createWay(points) }));
  const members = [...createMembers('outer', outer), ...createMembers('inner', inner)];
  return { type: 'relation', members, tags: { type: 'multipolygon', ...tags } };
}

/** Converts drawn elements to the form in which the PBF parser emits them. */
function createParsedElements(elements) {
  const nodesByPoint = new Map();
  const waysAndRelations = [];
  const getNode = (point) => {
    if (!nodesByPoint.has(point)) {
      nodesByPoint.set(point, { type: 'node', id: nodesByPoint.size + 1, ...getPosition(point) });
    }
    return nodesByPoint.get(point);
  };
  const addElement = (element) =>
    waysAndRelations.push({ id: waysAndRelations.length + 1, ...element });
  const addWay = ({ points, tags }) =>
    addElement({
      type: 'way',
      tags,
      refs: points.map((point) => (point === '?' ? 0 : getNode(point).id)),
    });

  for (const element of elements) {
    if (element.type === 'node') getNode(element.points[0]).tags = element.tags;
    if (element.type === 'way') addWay(element);
    if (element.type === 'relation') {
      const members = element.members.map(({ role, way }) => ({
        type: 'way',
        role,
        ref: addWay(way),
      }));
      addElement({ ...element, members });
    }
  }
  return [...nodesByPoint.values(), ...waysAndRelations];
}

/** Compiles `{ [regionId]: elements }` and returns the output directory. */
export async function compileTestRegions(elementsById) {
  const compiledRegions = [];
  for (const [id, elements] of Object.entries(elementsById)) {
    const osmData = await createOsmData([createParsedElements(elements)]);
    compiledRegions.push(compileRegion({ osmData, id, name: id }));
  }
  const outputDirectory = await createTemporaryDirectory();
  await writeCompiledRegions({ outputDirectory, compiledRegions });
  return outputDirectory;
}

/**
 * Compiles `elements` and returns the routes of a walk from the point `from`: to the point `to` if
 * there is one, and otherwise loops. Other options go into the request as they are.
 */
export async function findRoutes(elements, { from = '0,0', to, ...parameters }) {
  const directory = await compileTestRegions({ town: elements });
  const getRoutes = createGetRoutes({ regionStore: createRegionStore({ directory }) });
  const destination = to && getPosition(to);
  const request = { ...getPosition(from), mode: 'walk', loop: !to, destination, ...parameters };
  return (await getRoutes(request)).routes;
}

/** A grid of 100 m blocks from -`radiusM` to `radiusM`, with streets such as "Row -200". */
export function createStreetGrid(radiusM) {
  const offsets = Array.from({ length: radiusM / 50 + 1 }, (value, index) => index * 100 - radiusM);
  return offsets.flatMap((offset) => [
    createStreet(offsets.map((x) => `${x},${offset}`).join(' '), `Row ${offset}`),
    createStreet(offsets.map((y) => `${offset},${y}`).join(' '), `Column ${offset}`),
  ]);
}
