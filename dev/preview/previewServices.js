import { createStorage } from '../../services/storage';
import { createEmulatorApi, readEmulatorPort } from '../emulatorApi';
import { createFakeDevice } from '../fakeDevice';
import { createFakeNetwork } from '../fakeNetwork';
import { createFakeNotifications } from '../fakeNotifications';
import { createFakeServices } from '../fakeServices';

const BANNER_STYLE =
  'position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 14px; border: 0;' +
  'border-radius: 16px; font: 15px system-ui; text-align: left; white-space: pre-line';

function createBrowserNetwork() {
  const network = createFakeNetwork();
  const updateConnectivity = () => network.setIsConnected(navigator.onLine);
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);
  updateConnectivity();
  return network;
}

/** Shows a notification as a banner until it is clicked. */
function showBanner({ title, body }, onClick) {
  const banner = document.createElement('button');
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.addEventListener('click', () => {
    banner.remove();
    onClick?.();
  });
  document.body.append(banner);
}

function createBrowserNotifications() {
  const notifications = createFakeNotifications({
    onAlertShown: (alert) => showBanner(alert),
    onReminderFired: (reminder) =>
      showBanner(reminder, () => notifications.tapReminder(reminder.id)),
  });
  return notifications;
}

async function downloadFile({ fileName, contents, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createPreviewServices() {
  return {
    ...createFakeServices(),
    api: createEmulatorApi({ host: window.location.hostname, port: readEmulatorPort() }),
    device: {
      ...createFakeDevice(),
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      restartApp: async () => window.location.reload(),
    },
    network: createBrowserNetwork(),
    notifications: createBrowserNotifications(),
    sharing: { shareFile: downloadFile },
    storage: createStorage(),
  };
}
