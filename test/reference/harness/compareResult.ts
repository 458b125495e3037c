/**
 * Compares `actual` with the partial `expected` and returns one message for each mismatch. An
 * expected field that `actual` lacks is a mismatch, and so is an `expected` with no value at all.
 * `tolerance` is absolute: the entry named after the leaf field, else `default`, else 0.
 */
export function compareResult(actual, expected, tolerance = {}) {
  const leaves = listLeaves(actual, expected, []);
  if (leaves.length === 0) return ['expected holds no value to compare'];
  return leaves.flatMap((leaf) => {
    const fieldName = leaf.path.findLast((key) => typeof key === 'string');
    const mismatch = describeMismatch(leaf, tolerance[fieldName] ?? tolerance.default ?? 0);
    return mismatch ? [`${formatPath(leaf.path)}: ${mismatch}`] : [];
  });
}

function listLeaves(actual, expected, path) {
  if (expected === null || typeof expected !== 'object' || isEmptyArray(expected)) {
    return [{ actual, expected, path }];
  }
  const entries = Array.isArray(expected) ? [...expected.entries()] : Object.entries(expected);
  return entries.flatMap(([key, value]) => listLeaves(actual?.[key], value, [...path, key]));
}

function describeMismatch({ actual, expected }, maxDifference) {
  if (actual === undefined) return 'not compared, because the result lacks this field';
  if (typeof expected === 'number' && typeof actual === 'number') {
    // NaN fails this comparison.
    if (Math.abs(actual - expected) <= maxDifference) return null;
    return `expected ${expected} ± ${maxDifference}, received ${actual}`;
  }
  if (actual === expected || (isEmptyArray(expected) && isEmptyArray(actual))) return null;
  return `expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`;
}

function isEmptyArray(value) {
  return Array.isArray(value) && value.length === 0;
}

function formatPath(path) {
  return path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .replace(/^\./, '');
}
