export { DataProvider, type PendingDataState } from './DataProvider';
export { describeReadError, describeWriteError } from './describeError';
export * from './queries';
export { reportWrite } from './reportWrite';
export { useStore } from './storeContext';
