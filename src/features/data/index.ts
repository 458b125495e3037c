export { DataProvider, type PendingDataState } from './DataProvider';
export { describeReadError, describeWriteError } from './describeError';
export * from './queries';
export { useStore } from './storeContext';
