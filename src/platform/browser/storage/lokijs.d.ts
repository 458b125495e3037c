declare module 'lokijs/src/incremental-indexeddb-adapter' {
  export default class IncrementalIndexedDBAdapter {
    idb: IDBDatabase | null;
    /** The count of consecutive `$loki` values that are stored under one IndexedDB key. */
    chunkSize: number;
    /** `result` is the database, null if there is none, an `Error` or an IndexedDB error event. */
    loadDatabase(name: string, callback: (result: unknown) => void): void;
    deleteDatabase(name: string, callback?: (result: { success: boolean }) => void): void;
  }
}
