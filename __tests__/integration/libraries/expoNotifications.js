// expo-notifications, as its TriggerRecords.swift and ExpoSchedulingDelegate.kt behave.
import { Platform } from 'react-native';

import { createFakeEmitter } from '../../../dev/fakeEmitter';

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

let system;
let appProcess;

function resetProcess() {
  appProcess = { responseEmitter: createFakeEmitter(), lastResponse: null };
}

beforeEach(() => {
  system = { status: 'undetermined', channelIds: new Set(), pending: new Map(), shown: new Map() };
  resetProcess();
});

function showNotification(request) {
  system.pending.delete(request.identifier);
  if (system.status === 'granted')
    system.shown.set(request.identifier, { date: Date.now(), request });
}

export const getPermissionsAsync = async () => ({ status: system.status, canAskAgain: false });

export async function requestPermissionsAsync() {
  if (system.status === 'undetermined') system.status = 'granted';
  return getPermissionsAsync();
}

export function setNotificationHandler() {}
export async function setNotificationCategoryAsync() {}

export async function setNotificationChannelAsync(channelId) {
  system.channelIds.add(channelId);
}

export async function cancelScheduledNotificationAsync(identifier) {
  clearTimeout(system.pending.get(identifier)?.timer);
  system.pending.delete(identifier);
}

export async function scheduleNotificationAsync(request) {
  const { identifier, trigger } = request;
  if (Platform.OS === 'android' && !system.channelIds.has(trigger.channelId)) {
    // The library would use its fallback channel instead, which the app never intends.
    throw new Error(`channelId "${trigger.channelId}" was not created.`);
  }
  if (!trigger.type) {
    showNotification(request);
    return identifier;
  }
  const delayMs = trigger.date - Date.now();
  if (delayMs <= 0 && Platform.OS === 'ios')
    throw new Error('time interval must be greater than 0');
  await cancelScheduledNotificationAsync(identifier);
  if (delayMs > 0) {
    system.pending.set(identifier, {
      request,
      timer: setTimeout(showNotification, delayMs, request),
    });
  }
  return identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return [...system.pending.values()].map(({ request }) => request);
}

export async function dismissNotificationAsync(identifier) {
  system.shown.delete(identifier);
}

export function addNotificationResponseReceivedListener(listener) {
  return { remove: appProcess.responseEmitter.subscribe(listener) };
}

export const getLastNotificationResponse = () => appProcess.lastResponse;

export function clearLastNotificationResponse() {
  appProcess.lastResponse = null;
}

export const notificationControls = {
  resetProcess,
  listShownContents: () => [...system.shown.values()].map(({ request }) => request.content),
  /** Taps the notification that was shown last, or one of its actions. */
  tapNotification(actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    appProcess.lastResponse = { actionIdentifier, notification: [...system.shown.values()].at(-1) };
    appProcess.responseEmitter.emit(appProcess.lastResponse);
  },
};
