import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { renderApp } from '../support/renderApp';
import { getButton, openTab } from '../support/userActions';

function renderAtFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  return renderApp();
}

test('at a font scale of 1.2, "Other routes" shows its label', async () => {
  await renderAtFontScale(1.2);
  expect(getButton('Other routes')).toHaveTextContent(/Other routes/);
});

test('at a font scale of 1.3, "Other routes" is an icon with the same accessible name', async () => {
  await renderAtFontScale(1.3);
  expect(getButton('Other routes')).not.toHaveTextContent(/Other routes/);
});

test.each([1, 2])('at a font scale of %i, a row shows its value once', async (fontScale) => {
  await renderAtFontScale(fontScale);
  await openTab('Settings');
  expect(screen.getAllByText('6:40 per km')).toHaveLength(1);
});

test.each([
  ['body', 2],
  ['title', 1.5],
])('%s text scales by at most %f', (variant, expectedLimit) => {
  render(<AppText variant={variant}>Text</AppText>);
  expect(screen.getByText('Text')).toHaveProp('maxFontSizeMultiplier', expectedLimit);
});
