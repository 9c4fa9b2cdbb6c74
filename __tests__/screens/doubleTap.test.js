import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../../components/common/Button';
import { DoubleTapProvider } from '../../components/common/DoubleTapGuard';
import { ModalSheet } from '../../components/common/ModalSheet';
import { Stepper } from '../../components/common/Stepper';
import { initLocalization } from '../../locales/initLocalization';
import { advanceTime, flushUpdates } from '../support/fakeClock';
import { getButton } from '../support/userActions';

initLocalization();

const onPress = () => {};
const button = <Button label="Next" onPress={onPress} />;
const listGuards = () => screen.queryAllByTestId('doubleTapGuard');

async function renderAndTap(content, label, nativeEvent = { pageX: 100, pageY: 700 }) {
  render(<DoubleTapProvider>{content}</DoubleTapProvider>);
  await flushUpdates();
  fireEvent.press(getButton(label), { nativeEvent });
}

test('a press covers the 44 pt around its position', async () => {
  await renderAndTap(button, 'Next');
  expect(listGuards()[0]).toHaveStyle({ left: 78, top: 678, width: 44, height: 44 });
});

test.each([
  [349, 1],
  [350, 0],
])('%i ms after a press, %i guards cover it', async (elapsedMs, expectedCount) => {
  await renderAndTap(button, 'Next');
  await advanceTime(elapsedMs);
  expect(listGuards()).toHaveLength(expectedCount);
});

test('a press in a sheet is covered both in the sheet and beneath it', async () => {
  await renderAndTap(<ModalSheet title="Sheet" onClose={onPress} footer={button} />, 'Next');
  expect(listGuards()).toHaveLength(2);
});

test('a press on a stepper is not covered', async () => {
  const [decrement, increment] = ['Less', 'More'].map((label) => ({ label, onPress }));
  await renderAndTap(<Stepper decrement={decrement} increment={increment} />, 'More');
  expect(listGuards()).toHaveLength(0);
});

test('a press from TalkBack or a keyboard is not covered', async () => {
  await renderAndTap(button, 'Next', {});
  expect(listGuards()).toHaveLength(0);
});

test.each([
  [false, 2],
  [true, 0],
])('with isDisabled %s, two VoiceOver activations press %i times', (isDisabled, expectedCount) => {
  const handlePress = jest.fn();
  render(<Button label="Next" isDisabled={isDisabled} onPress={handlePress} />);
  fireEvent(getButton('Next'), 'accessibilityTap');
  fireEvent(getButton('Next'), 'accessibilityTap');
  expect(handlePress).toHaveBeenCalledTimes(expectedCount);
});
