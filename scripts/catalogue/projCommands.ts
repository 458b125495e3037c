import { execFile, execFileSync } from 'node:child_process';
import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export interface ProjInstallation {
  databasePath: string;
  /** Resolves to the standard output, which is empty when the command rejects its arguments. */
  runCommand(command: string, args: string[], input?: string): Promise<string>;
}

function findDatabasePath(): string {
  const directories = execFileSync('projinfo', ['--searchpaths'], { encoding: 'utf8' }).split('\n');
  const databasePath = directories
    .map((directory) => path.join(directory, 'proj.db'))
    .find(existsSync);
  if (!databasePath) throw new Error(`proj.db is in none of: ${directories.join(', ')}`);
  return databasePath;
}

/**
 * Runs PROJ's commands against its database alone, so that installed grid files, which the app does
 * not have, cannot affect the result. Outputs are cached in the temporary directory.
 */
export function openProjInstallation(): ProjInstallation {
  const databasePath = findDatabasePath();
  const { size, mtimeMs } = statSync(databasePath);
  const dataDirectory = path.join(tmpdir(), `epsg-catalogue-${size}-${Math.round(mtimeMs)}`);
  if (mkdirSync(dataDirectory, { recursive: true })) {
    symlinkSync(databasePath, path.join(dataDirectory, 'proj.db'));
  }
  const cachePath = path.join(dataDirectory, 'outputs.jsonl');
  const cacheLines = existsSync(cachePath)
    ? readFileSync(cachePath, 'utf8').trim().split('\n')
    : [];
  const outputs = new Map<string, string>(cacheLines.map((line) => JSON.parse(line)));
  const env = {
    ...process.env,
    PROJ_DATA: dataDirectory,
    PROJ_USER_WRITABLE_DIRECTORY: dataDirectory,
    PROJ_NETWORK: 'OFF',
  };

  async function runCommand(command: string, args: string[], input = ''): Promise<string> {
    const key = [command, ...args, input].join(' ');
    const cachedOutput = outputs.get(key);
    if (cachedOutput !== undefined) return cachedOutput;
    const execution = promisify(execFile)(command, args, { env });
    // A command that rejects its arguments exits before it reads `input`.
    execution.child.stdin?.on('error', () => undefined).end(input);
    const { stdout } = await execution.catch((error: { code?: unknown }) => {
      if (typeof error.code !== 'number') throw error;
      return { stdout: '' };
    });
    outputs.set(key, stdout);
    appendFileSync(cachePath, `${JSON.stringify([key, stdout])}\n`);
    return stdout;
  }

  return { databasePath, runCommand };
}

/** Reads the coordinate rows that cs2cs or cct printed. A failed conversion gives NaN. */
export function parseCoordinateRows(output: string): number[][] {
  return output
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/).map(Number));
}
