export { toStoredRoute } from './cacheSchemas';
