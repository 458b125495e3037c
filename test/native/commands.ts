import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function runNode(args) {
  return execFileSync(process.execPath, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64e6,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function runExpo(args) {
  try {
    runNode([require.resolve('expo/bin/cli'), ...args]);
  } catch (error) {
    // Metro reports bundling errors on stdout, which `error.message` omits.
    throw new Error(`${error.message}\n${error.stdout}`);
  }
}

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'check-native-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function readText(...pathSegments) {
  return readFileSync(path.join(...pathSegments), 'utf8');
}
