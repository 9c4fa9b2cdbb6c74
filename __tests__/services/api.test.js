import { httpsCallable } from 'firebase/functions';

import { createApi } from '../../services/api';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

const functions = { region: 'us-central1' };

test.each(['getRoutes', 'getAqiGrid', 'searchPlace'])(
  '%s resolves to the data of the callable with that name, under a 10 s timeout',
  async (functionName) => {
    httpsCallable.mockImplementation((_, name) => async (request) => ({ data: { name, request } }));

    const reply = await createApi(functions)[functionName]({ lat: 1 });

    expect(reply).toEqual({ name: functionName, request: { lat: 1 } });
    expect(httpsCallable).toHaveBeenCalledWith(functions, functionName, { timeout: 10_000 });
  },
);

test('a call rejects with the Firebase error unchanged', async () => {
  const error = Object.assign(new Error('No coverage.'), { code: 'functions/not-found' });
  httpsCallable.mockReturnValue(() => Promise.reject(error));

  await expect(createApi(functions).getRoutes({})).rejects.toBe(error);
});
