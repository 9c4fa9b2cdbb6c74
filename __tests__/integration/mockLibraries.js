// Importing this module replaces each native library with a mock that behaves as its source does.
import * as mockExpoBackgroundTask from './libraries/expoBackgroundTask';
import * as mockExpoCalendar from './libraries/expoCalendar';
import * as mockExpoLocation from './libraries/expoLocation';
import * as mockExpoNotifications from './libraries/expoNotifications';
import * as mockExpoTaskManager from './libraries/expoTaskManager';
import * as mockHealthConnect from './libraries/healthConnect';
import * as mockHealthKit from './libraries/healthKit';

jest.mock('expo-notifications', () => mockExpoNotifications);
jest.mock('expo-calendar/legacy', () => mockExpoCalendar);
jest.mock('expo-location', () => mockExpoLocation);
jest.mock('expo-task-manager', () => mockExpoTaskManager);
jest.mock('expo-background-task', () => mockExpoBackgroundTask);
jest.mock('@kingstinct/react-native-healthkit', () => mockHealthKit);
jest.mock('react-native-health-connect', () => mockHealthConnect);
