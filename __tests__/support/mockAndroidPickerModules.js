// Import this module before the picker library, which requires these native modules on Android.
import { NativeModules } from 'react-native';

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}
