import { createStreet, findRoutes, listPoints } from '../../functions/routing/testRegion.mjs';

//  start ---- 0,0 ==== 150,0 ==== 300,0 ---- destination     ==== is the way under test
//               \                  /
//              0,-100 ------ 300,-100                        DETOUR, where a test adds it
const APPROACHES = [createStreet('-1200,0 0,0'), createStreet('300,0 1500,0')];
export const DETOUR = createStreet('0,0 0,-100 300,-100 300,0');
export const LINK = '0,0 150,0 300,0';
export const AREA_AROUND_LINK = '20,-50 280,-50 280,50 20,50 20,-50';
const REQUEST = { from: '-1200,0', to: '1500,0' };
export const NO_ROUTE = { code: 'not-found', details: { reason: 'no-route' } };

export const formatTags = (tags) =>
  Object.entries(tags)
    .map((tag) => tag.join('='))
    .join(', ');

export const findRoutesAcross = (elements, parameters) =>
  findRoutes([...APPROACHES, ...elements], { ...REQUEST, ...parameters });

export async function isLinkUsed(elements, parameters) {
  const [bestRoute] = await findRoutesAcross(elements, parameters);
  return listPoints(bestRoute).includes('150,0');
}
