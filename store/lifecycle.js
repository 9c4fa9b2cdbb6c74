export { refreshOnForeground, runBackgroundRefresh } from './refresh';
export { startRefreshing as connectServices } from './refresh';
