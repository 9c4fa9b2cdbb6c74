// A worker thread of the region build. It posts the contents of `world-cities.bin`.
import { parentPort } from 'node:worker_threads';

import { encodeGazetteer } from './encodeGazetteer.mjs';
import { listWorldPlaces } from './worldPlaces.mjs';

parentPort.postMessage(encodeGazetteer(listWorldPlaces()));
