import { startSubprocess, waitUntilReady } from './subprocess.mjs';

/**
 * Starts Metro for the dev/ project and resolves when it accepts requests.
 *
 * @param {object} options
 * @param {number} options.port
 * @param {number} options.functionsPort The emulator port that is inlined into the bundles.
 * @param {boolean} [options.isInteractive] False keeps Expo from preparing its desktop debugger and
 *   from advertising itself on the local network.
 * @param {string[]} options.expoArgs Further arguments of `expo start`.
 * @param {object} options.stdioOptions execa's options for the standard streams.
 */
export async function startMetro(
  addCleanup,
  { port, functionsPort, isInteractive = false, expoArgs, stdioOptions },
) {
  const origin = `http://localhost:${port}`;
  const subprocess = startSubprocess(
    addCleanup,
    'expo',
    ['start', 'dev', '--port', String(port), ...expoArgs],
    {
      ...stdioOptions,
      env: {
        EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT: String(functionsPort),
        ...(!isInteractive && { EXPO_UNSTABLE_HEADLESS: '1' }),
      },
    },
  );
  await waitUntilReady({
    name: 'Metro',
    subprocess,
    isReady: () =>
      fetch(`${origin}/status`).then(
        (response) => response.ok,
        () => false,
      ),
  });
  return { subprocess, origin, previewUrl: `${origin}/preview.html` };
}

async function fetchText(url) {
  const response = await fetch(url);
  const text = await response.text();
  if (!response.ok) throw new Error(`Metro returned ${response.status} for ${url}: ${text}`);
  return text;
}

/** Has Metro build the bundle of the page at `previewUrl`, so that no page load waits for it. */
export async function buildPreviewBundle(previewUrl) {
  const [, bundlePath] = (await fetchText(previewUrl)).match(/<script[^>]*\ssrc="([^"]+)"/);
  await fetchText(new URL(bundlePath.replaceAll('&amp;', '&'), previewUrl));
}

/** Returns the URL that opens the project in Expo Go. */
export async function fetchExpoGoUrl(origin) {
  const response = await fetch(`${origin}/_expo/link?platform=ios`, { redirect: 'manual' });
  return response.headers.get('location');
}
