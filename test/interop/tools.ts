import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';

/** GDAL 3.6 prints this for every 3DFACE, from any writer, before it closes the ring itself. */
const FACE_WARNING_PATTERN = /^Warning 1: Non closed ring detected.*\n/gm;

/** Fails on any other diagnostic, because GDAL reports a damaged file on stderr and still exits with 0. */
export function runTool(command, args, input = '') {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    input,
    encoding: 'utf8',
    maxBuffer: 64e6,
  });
  assert.ifError(
    error && new Error(`${command} did not start (${error.code}); install GDAL and xmllint`),
  );
  assert.equal(
    args.at(-1).endsWith('.dxf') ? stderr.replace(FACE_WARNING_PATTERN, '') : stderr,
    '',
  );
  assert.equal(status, 0);
  return stdout;
}

const FIELD_PATTERN = /^ {2}(\w+) \([\w()]+\) = (.*?)(?=\n {2}\S|\n*$(?![^]))/gms;
const GEOMETRY_PATTERN = /^ {2}([A-Z]+)(?: Z)? \((.*)\)$/m;

/** The features that `ogrinfo` prints, with lower-case field names. */
export function readFeatures(filePath, args = ['-al']) {
  const output = runTool('ogrinfo', ['-ro', '-q', ...args, filePath]);
  return output
    .replace(/^Layer name: .*$/gm, '')
    .split(/^OGRFeature\(.*\):\d+$/m)
    .slice(1)
    .map((text) => {
      const fields = [...text.matchAll(FIELD_PATTERN)].map(([, key, value]) => [
        key.toLowerCase(),
        value,
      ]);
      const [, geometryType, coordinates = ''] = GEOMETRY_PATTERN.exec(text) ?? [];
      const positions = coordinates
        .replace(/[()]/g, '')
        .split(',')
        .map((position) => position.split(' ').map(Number));
      return { ...Object.fromEntries(fields), geometryType, positions };
    });
}

/** The string value of an XPath expression in which `_:Name` matches `Name` in any namespace. */
export function queryXml(filePath, expression) {
  const xpath = expression.replace(/_:(\w+)/g, '*[local-name()="$1"]');
  return runTool('xmllint', ['--nonet', '--xpath', `string(${xpath})`, filePath]).replace(
    /\n$/,
    '',
  );
}

export function assertNear(actual, expected, tolerance) {
  const message = `[${actual}] differs from [${expected}] by more than ${tolerance}`;
  assert.equal(actual.length, expected.length, message);
  assert.ok(
    actual.every((value, index) => Math.abs(value - expected[index]) <= tolerance),
    message,
  );
}
