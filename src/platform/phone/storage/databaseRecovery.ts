import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { createStore } from 'zustand';

import type { DatabaseRecovery, DatabaseStatus } from '@/services/storage';
import type { AdapterOpener } from '@/storage/database/connection';
import { convertStorageError, CorruptDatabaseError } from '@/storage/errors';

import { createFileSource } from '../fileSource';
import { hasCorruptHeader, listDatabaseFiles } from './databaseFiles';

function getArchiveDirectory(): Directory {
  return new Directory(Paths.document, 'corrupt-databases');
}

function listArchivedFiles(): File[] {
  const directory = getArchiveDirectory();
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

/** Wraps `openNativeAdapter`, so that `databaseRecovery` learns of every corrupt database. */
export function createDatabaseRecovery(openNativeAdapter: AdapterOpener): {
  openAdapter: AdapterOpener;
  databaseRecovery: DatabaseRecovery;
} {
  const status = createStore<DatabaseStatus>(() =>
    getArchiveDirectory().exists ? 'archived' : 'intact',
  );
  const corruptNames = new Set<string>();
  const listCorruptFiles = (): File[] => [...corruptNames].flatMap(listDatabaseFiles);

  const openAdapter: AdapterOpener = async (definition) => {
    function inspectResult<Result extends object>(result: Result): Result {
      if ('error' in result && convertStorageError(result.error) instanceof CorruptDatabaseError) {
        corruptNames.add(definition.name);
        status.setState('corrupt');
      }
      return result;
    }

    try {
      if (await hasCorruptHeader(definition.name)) throw new CorruptDatabaseError();
      const adapter = await openNativeAdapter(definition);
      const [runBatch, runQuery] = [
        adapter.batch.bind(adapter),
        adapter.unsafeQueryRaw.bind(adapter),
      ];
      adapter.batch = (operations, callback) =>
        runBatch(operations, (result) => callback(inspectResult(result)));
      adapter.unsafeQueryRaw = (query, callback) =>
        runQuery(query, (result) => callback(inspectResult(result)));
      return adapter;
    } catch (error) {
      throw inspectResult({ error: convertStorageError(error) }).error;
    }
  };

  const databaseRecovery: DatabaseRecovery = {
    status,
    listFiles: () =>
      listCorruptFiles()
        .concat(listArchivedFiles())
        .map((file) => ({ name: file.name, content: createFileSource(file) })),
    async archiveDatabase() {
      const [directory, time] = [getArchiveDirectory(), Date.now()];
      directory.create({ idempotent: true });
      for (const file of listCorruptFiles())
        file.moveSync(new File(directory, `${time}-${file.name}`));
      // The driver cannot close a database, and the store has cached its records.
      await reloadAppAsync('The corrupt database was archived');
    },
    async deleteArchive() {
      getArchiveDirectory().delete();
      status.setState('intact');
    },
  };
  return { openAdapter, databaseRecovery };
}
