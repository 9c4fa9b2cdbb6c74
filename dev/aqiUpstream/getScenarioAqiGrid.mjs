import { createGetAqiGrid } from '../../functions/aqi/getAqiGrid.js';
import { SCENARIOS } from './scenarios.mjs';
import { startAqiUpstream } from './startAqiUpstream.mjs';

/** Answers one request with a new handler and upstream, so that no cache holds another scenario. */
export async function getScenarioAqiGrid({ scenario: { name, onsetMs }, ...request }) {
  const { close, ...urls } = await startAqiUpstream({
    getConcentrations: (sample) => SCENARIOS[name](sample, onsetMs),
  });
  try {
    return await createGetAqiGrid({ ...urls, attribution: 'Simulated air data' })(request);
  } finally {
    await close();
  }
}
