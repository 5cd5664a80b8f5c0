export type { KeyValueStorage } from './keyValueStorage';
export type { RecordSet } from './repository';
export { selectLoadStatus, selectStorageStatus, type LoadStatus, type StorageStatus } from './slice';
export { loadStoredData, retryWrites } from './thunks';
