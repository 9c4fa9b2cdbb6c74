// `npm run dev`: serves the app, the callables and simulated air data until Ctrl-C.
// Further command-line arguments go to `expo start`.
import qrCode from 'qrcode-terminal';

import { buildStaleRegions } from '../scripts/regions/buildStaleRegions.mjs';
import { buildPreviewBasemap } from './preview/buildBasemap.mjs';
import { readConfiguredAqiSource, startSimulatedAqiSource } from './tooling/aqiSource.mjs';
import { startEmulators } from './tooling/emulators.mjs';
import { fetchExpoGoUrl, startMetro } from './tooling/metro.mjs';
import { assertFirebaseCliInstalled, resolveFreePort } from './tooling/prerequisites.mjs';
import { DEV_FUNCTIONS_DIRECTORY, LOOPBACK_HOST } from './tooling/project.mjs';
import { runCommand } from './tooling/runCommand.mjs';

await runCommand(async (addCleanup) => {
  const expoArgs = process.argv.slice(2);
  const isInteractive = Boolean(process.stdout.isTTY) && !process.env.CI;
  const configuredAqiSource = readConfiguredAqiSource();
  assertFirebaseCliInstalled();
  const metroPort = await resolveFreePort('METRO_PORT', 8081);
  const functionsPort = await resolveFreePort('FUNCTIONS_EMULATOR_PORT', 5001);

  await buildStaleRegions();
  await buildPreviewBasemap();

  console.log('Starting the functions emulator…');
  // A phone reaches the emulator over the local network, as it reaches Metro.
  const host = expoArgs.includes('--localhost') ? LOOPBACK_HOST : '0.0.0.0';
  const emulators = await startEmulators(addCleanup, {
    aqiSource: configuredAqiSource ?? (await startSimulatedAqiSource(addCleanup)),
    functionsDirectory: DEV_FUNCTIONS_DIRECTORY,
    functionsAddress: { host, port: functionsPort },
  });
  emulators.subprocess.all.pipe(process.stdout);

  const metro = await startMetro(addCleanup, {
    port: metroPort,
    functionsPort,
    isInteractive,
    expoArgs,
    stdioOptions: { stdio: 'inherit' },
  });

  // Expo prints the QR code itself only on an interactive terminal.
  const expoGoUrl = await fetchExpoGoUrl(metro.origin);
  if (!isInteractive) qrCode.generate(expoGoUrl, { small: true });
  console.log(`
Breezeway is running. Ctrl-C stops it.
  Browser preview  ${metro.previewUrl}
  In a phone frame ${new URL('phone.html', metro.previewUrl)}
  Phone (Expo Go)  ${expoGoUrl}
  Air data         ${configuredAqiSource ? 'from AQI_FORECAST_URL' : 'simulated'}
`);

  return Promise.race([
    metro.subprocess.then(({ exitCode }) => exitCode ?? 1),
    emulators.subprocess.then(() => {
      throw new Error('The Firebase emulator exited.');
    }),
  ]);
});
