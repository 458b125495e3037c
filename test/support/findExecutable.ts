import { existsSync } from 'node:fs';
import path from 'node:path';

/** The value of the environment variable `variableName`, or the first of `names` on PATH. */
export function findExecutable(variableName: string, names: string[]): string {
  if (process.env[variableName]) return process.env[variableName];
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(`${names[0]} is not on PATH. Install it or set ${variableName}.`);
  return executablePath;
}
