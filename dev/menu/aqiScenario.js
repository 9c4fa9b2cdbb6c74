/**
 * Returns an `api` that sends the selected scenario to dev/functions/index.js, and the
 * `aqiScenario` service that selects one. Null selects the configured upstream.
 */
export function addAqiScenario(api) {
  let scenario = null;
  return {
    api: {
      ...api,
      getAqiGrid: (params) => api.getAqiGrid(scenario ? { ...params, scenario } : params),
    },
    aqiScenario: {
      getScenario: () => scenario,
      setScenario(value) {
        scenario = value;
      },
    },
  };
}
