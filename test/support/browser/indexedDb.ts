/** The keys of the only object store of a database. */
export function listStoredKeys(page, databaseName) {
  return page.evaluate(async (name) => {
    const openRequest = indexedDB.open(name);
    await new Promise((resolve) => (openRequest.onsuccess = resolve));
    const [storeName] = openRequest.result.objectStoreNames;
    const request = openRequest.result.transaction(storeName).objectStore(storeName).getAllKeys();
    await new Promise((resolve) => (request.onsuccess = resolve));
    return request.result;
  }, databaseName);
}

/** Runs `action` while an open transaction on each database keeps the app's saves pending. */
export async function runWithPendingSaves(page, action) {
  const lock = await page.evaluateHandle(async () => {
    const state = { isHeld: true };
    for (const { name } of await indexedDB.databases()) {
      const request = indexedDB.open(name);
      await new Promise((resolve) => (request.onsuccess = resolve));
      for (const storeName of request.result.objectStoreNames) {
        const store = request.result.transaction(storeName, 'readwrite').objectStore(storeName);
        const extendTransaction = () => {
          if (state.isHeld) store.count().onsuccess = extendTransaction;
        };
        extendTransaction();
      }
      request.result.close();
    }
    return state;
  });
  await action();
  await lock.evaluate((state) => (state.isHeld = false));
}
