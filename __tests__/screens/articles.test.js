import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/userActions';

test.each([
  [' privacy@example.com ', /contact privacy@example\.com\.$/],
  ['https://example.com/privacy', /contact https:\/\/example\.com\/privacy\.$/],
  ['', /contact the developer, through Breezeway’s page/],
])('with EXPO_PUBLIC_PRIVACY_CONTACT "%s", Privacy gives %s', async (value, expected) => {
  process.env.EXPO_PUBLIC_PRIVACY_CONTACT = value;
  await renderApp({ place: null });

  await openTab('Settings');
  await pressButton('Privacy');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
