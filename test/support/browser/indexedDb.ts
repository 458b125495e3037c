/** The keys of the only object store of a database. */
export function listStoredKeys(page, databaseName) {
  return page.evaluate(async (name) => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    return getResult(database.transaction(storeName).objectStore(storeName).getAllKeys());
  }, databaseName);
}
