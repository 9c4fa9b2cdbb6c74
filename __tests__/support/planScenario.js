import { MORNING_WINDOW } from './builders';
import { renderApp } from './renderApp';
import { openRoute, pickSearchResult, pressButton } from './userActions';

const AQI_BY_ROUTE = { Park: 70, Harbour: 75, Market: 80, Station: 90 };
const AQI_AT_NINE_BY_ROUTE = { Park: 55, Harbour: 45, Market: 78, Station: 30 };

/** Renders Plan with a 07:00 window. Park is cleanest, except at 09:00. */
export function renderMorningPlan(options) {
  return renderApp({
    outdoorWindow: MORNING_WINDOW,
    getAqi: ({ hour, routeName }) => (hour === 9 ? AQI_AT_NINE_BY_ROUTE : AQI_BY_ROUTE)[routeName],
    ...options,
  });
}

/** Renders Plan with no place, lets `arrangeApi` change the replies, and then searches for Pocitos. */
export async function planFromPocitos(arrangeApi) {
  const services = await renderApp({ place: null });
  arrangeApi(services.api);
  await pressButton('Choose a start');
  await pickSearchResult('Pocitos');
  return services;
}

export function hangPlanCalls(api) {
  api.hangCalls('getRoutes');
  api.hangCalls('getAqiGrid');
}

/** Opens Route Detail for the Park loop, whose `createRoute` arguments are `park`. */
export async function openParkLoop({ park, ...options } = {}) {
  const services = await renderApp({ routeOverrides: { Park: park }, ...options });
  await openRoute('Park loop');
  return services;
}
