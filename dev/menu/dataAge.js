import { HOUR_MS } from '../../constants/time';
import { getAgeMs } from '../../domain/dataState';
import { selectNowMs } from '../../store/device/slice';
import { selectPlanPlace } from '../../store/plan/selectors';
import { selectCacheIndex } from '../../store/resources/cacheIndexSlice';
import { readCacheEntry, writeCacheEntry } from '../../store/resources/cacheStorage';
import { resourceRestored, selectAqiGridEntry } from '../../store/resources/slice';
import { getEpochHour, toIsoString } from '../../utils/time';

function backdateRouteSet(routeSet, fetchedAt) {
  return {
    ...routeSet,
    fetchedAt,
    routes: routeSet.routes.map((route) => ({ ...route, fetchedAt })),
  };
}

/** The hours move with `fetchedAt`, so that an old grid's forecast also ends sooner. */
function backdateAqiGrid(grid, fetchedAt) {
  const shiftMs =
    (getEpochHour(Date.parse(fetchedAt)) - getEpochHour(Date.parse(grid.fetchedAt))) * HOUR_MS;
  const shiftTime = (time) => time && toIsoString(Date.parse(time) + shiftMs);
  const hourlyGrids = grid.hourlyGrids.map((hourlyGrid) => ({
    ...hourlyGrid,
    time: shiftTime(hourlyGrid.time),
    observedAt: shiftTime(hourlyGrid.observedAt),
  }));
  return { ...grid, fetchedAt, receivedAt: fetchedAt, hourlyGrids };
}

const BACKDATE_BY_TYPE = { routeSets: backdateRouteSet, aqiGrids: backdateAqiGrid };

/** Rewrites every cached reply, stored or in memory, as received `ageHours` ago. */
export function backdateStoredData(ageHours) {
  return async (dispatch, getState, { storage }) => {
    const fetchedAt = toIsoString(Date.now() - ageHours * HOUR_MS);
    for (const [type, backdateResource] of Object.entries(BACKDATE_BY_TYPE)) {
      // resourceRestored moves a key to the front of the index, so the last key goes first.
      for (const key of [...selectCacheIndex(getState())[type]].reverse()) {
        const entry = getState().resources[type][key];
        const storedData = entry?.data ?? (await readCacheEntry(storage, type, key));
        if (!storedData) continue;
        const data = Object.freeze(backdateResource(storedData, fetchedAt));
        if (entry) dispatch(resourceRestored({ type, key, data }));
        await writeCacheEntry(storage, { type, key, data });
      }
    }
  };
}

/** The age of Plan's AQI grid in whole hours, or 0 without one. */
export function selectDataAgeHours(state) {
  const place = selectPlanPlace(state);
  const grid = place && selectAqiGridEntry(state, place).data;
  return grid ? Math.floor(getAgeMs(grid.fetchedAt, selectNowMs(state)) / HOUR_MS) : 0;
}
