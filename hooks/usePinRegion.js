import { useState } from 'react';
import { useSelector } from 'react-redux';

import { usePlaceSearch } from './usePlaceSearch';
import { selectPlanPlace } from '../store/plan/selectors';
import { toMapRegion } from '../utils/geo';

const WORLD_REGION = { latitude: 20, longitude: 0, latitudeDelta: 100, longitudeDelta: 100 };

function useInitialRegion() {
  const planPlace = useSelector(selectPlanPlace);
  const { places: coveredCities, isLoading } = usePlaceSearch('');
  const center = planPlace ?? coveredCities?.[0];
  if (center) return toMapRegion(center);
  return isLoading ? null : WORLD_REGION;
}

/**
 * Returns `[region, setRegion]` for the map under the pin. `region` starts around Plan's place, else
 * the first covered city, and is null while that city loads.
 */
export function usePinRegion() {
  const initialRegion = useInitialRegion();
  const [movedRegion, setMovedRegion] = useState(null);
  return [movedRegion ?? initialRegion, setMovedRegion];
}
