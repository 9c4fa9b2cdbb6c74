import { Platform } from 'react-native';

import { renderApp } from '../support/renderApp';
import { openRoute, pressButton } from '../support/userActions';

test('on Android 14 the Schedule sheet opens the exact-alarm settings', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const { device } = await renderApp({ tier: 'plus' });
  await openRoute('Park loop');
  await pressButton('Schedule');

  await pressButton('Allow on-time reminders');

  expect(device.getSettingsOpenCount()).toBe(1);
});
