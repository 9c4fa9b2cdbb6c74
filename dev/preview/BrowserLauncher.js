import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { MAX_CONTENT_WIDTH } from '../../constants/layout';
import { selectDeviceType } from '../../store/device/slice';
import { EdgeTab } from '../menu/EdgeTab';

// The iframe of public/phone.html, or null when preview.html is opened directly.
const { frameElement } = window;

/**
 * Opens the developer menu on Ctrl+M, from the button of phone.html, or else from an edge tab in a
 * window that is wider than a phone. It also tells phone.html the device type, which sizes its frame.
 */
export function BrowserLauncher({ onToggle }) {
  const { width } = useWindowDimensions();
  const deviceType = useSelector(selectDeviceType);

  useEffect(() => {
    frameElement?.setAttribute('data-device-type', deviceType);
  }, [deviceType]);

  useEffect(() => {
    function handleKeyDown(event) {
      if (!event.ctrlKey || event.key.toLowerCase() !== 'm') return;
      event.preventDefault();
      onToggle();
    }

    const controller = new AbortController();
    // react-native-web's TextInput stops key events from bubbling.
    const options = { capture: true, signal: controller.signal };
    const parentDocument = frameElement?.ownerDocument;
    document.addEventListener('keydown', handleKeyDown, options);
    parentDocument?.addEventListener('keydown', handleKeyDown, options);
    parentDocument?.getElementById('dev-menu-button')?.addEventListener('click', onToggle, options);
    return () => controller.abort();
  }, [onToggle]);

  return !frameElement && width > MAX_CONTENT_WIDTH && <EdgeTab onToggle={onToggle} />;
}
