// The worker thread of compileExtract.mjs. It posts `{ stepName }` messages, then `{ result }`.
import { parentPort, workerData } from 'node:worker_threads';
import { getRegionFileName } from '../../functions/regions/regionFiles.js';
import { GAZETTEER_FORMAT } from '../../functions/search/Gazetteer.js';
import { compileRegionGazetteer } from '../gazetteer/compileGazetteer.mjs';
import { compileRegion } from './compileRegion.mjs';
import { getRegionId, getRegionName } from './extractFiles.mjs';
import { readExtract } from './readExtract.mjs';

const { extractPath } = workerData;
const id = getRegionId(extractPath);
const reportProgress = (stepName) => parentPort.postMessage({ stepName });

reportProgress('reading the extract');
const osmData = await readExtract(extractPath);
const result = compileRegion({ osmData, id, name: getRegionName(id), reportProgress });
if (!result) {
  throw new Error(`${extractPath} contains no network of walkable ways. It may be truncated.`);
}

reportProgress('indexing place names');
const gazetteer = compileRegionGazetteer({ osmData, region: result.region });
result.files.set(getRegionFileName(id, GAZETTEER_FORMAT), gazetteer);
parentPort.postMessage({ result });
