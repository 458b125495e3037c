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
