import nodeBridge from '@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge';

/** Parameter counts of the Node driver. Android appends a reuse flag to some calls. */
const PARAMETER_COUNTS = {
  initialize: 3,
  setUpWithSchema: 4,
  setUpWithMigrations: 5,
  find: 3,
  query: 4,
  queryIds: 3,
  unsafeQueryRaw: 3,
  count: 3,
  batch: 2,
  unsafeResetDatabase: 3,
  getLocal: 2,
};

function callNodeBridge(methodName, args) {
  return new Promise((resolve, reject) =>
    nodeBridge[methodName](
      ...args.slice(0, PARAMETER_COUNTS[methodName]),
      resolve,
      (_code, _message, error) => reject(error),
    ),
  );
}

/** WatermelonDB's native module `WMDatabaseBridge`, on the library's better-sqlite3 driver. */
export const databaseBridge = Object.fromEntries(
  Object.keys(PARAMETER_COUNTS).map((name) => [name, (...args) => callNodeBridge(name, args)]),
);
