export { DataProvider, type PendingDataState } from './DataProvider';
export { describeReadError, describeWriteError } from './describeError';
export * from './queries';
export { reportWrite } from './reportWrite';
export { useJobResult } from './useJobResult';
export { useStore } from './storeContext';
