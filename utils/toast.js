import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showToast(type, message, durationMs) {
  Toast.show({ type, text1: message, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast('success', message, 3000);
}

export function showErrorToast(message) {
  showToast('error', message, 6000);
}
