import { once } from 'node:events';
import { createServer } from 'node:http';

import { createEmulatorApi } from '../../dev/emulatorApi';

const server = createServer((request, response) => {
  response.setHeader('connection', 'close');
  response.end(JSON.stringify({ result: { path: request.url } }));
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

test('a second client for one address calls the demo project at that address', async () => {
  const address = { host: '127.0.0.1', port: String(server.address().port) };
  createEmulatorApi(address);

  const reply = await createEmulatorApi(address).searchPlace({ q: 'pocitos' });

  expect(reply).toEqual({ path: '/demo-breezeway/us-central1/searchPlace' });
});
