import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { showErrorToast, showSuccessToast } from '../../utils/toast';

test.each([
  ['success', showSuccessToast],
  ['error', showErrorToast],
])('a toast of type %s is shown and announced to screen readers', (type, showToast) => {
  const showSpy = jest.spyOn(Toast, 'show');
  const message = `Message of type ${type}`;
  showToast(message);
  expect(showSpy).toHaveBeenLastCalledWith(expect.objectContaining({ type, text1: message }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message);
});
