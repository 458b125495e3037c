import { isFieldVisible, type Scope } from '@/calculators/core/draft';
import { getRows } from '@/calculators/core/editDraft';
import type { Fields } from '@/calculators/core/fields';
import type { FieldPath } from '@/core/outcome';
import type { Draft } from '@/model/draft';

/** Messages by field key, then row id, column key and coordinate. Unchanged branches keep identity. */
export interface ErrorTree {
  message?: string;
  /** Set on the one node that Calculate scrolls to. */
  isFirst?: boolean;
  children?: Record<string, ErrorTree | undefined>;
}

/** The longest prefix of `path` that is on screen, with a row id in place of the row index. */
export function resolvePath(scope: Scope, draft: Draft, [key, next, ...rest]: FieldPath): string[] {
  const field = scope.fields[key];
  if (!field || !isFieldVisible(field, scope)) return [];
  const name = String(key);
  if (field.kind === 'point') {
    return next === 'e' || next === 'n' || (next === 'z' && field.elevation)
      ? [name, next]
      : [name];
  }
  const row = field.kind === 'table' && getRows(draft, name)[Number(next)];
  if (!row) return [name];
  const rowScope = { fields: field.columns, values: row.cells, parent: scope };
  return [name, row.rowId, ...resolvePath(rowScope, draft, rest)];
}

export function buildErrorTree(
  fields: Fields,
  draft: Draft,
  errors: { path: FieldPath; message: string }[],
): ErrorTree {
  const root: ErrorTree = {};
  errors.forEach(({ path, message }, index) => {
    let node = root;
    for (const key of resolvePath({ fields, values: draft.values }, draft, path)) {
      node = (node.children ??= {})[key] ??= {};
    }
    node.message = node.message ? `${node.message}\n${message}` : message;
    node.isFirst ||= index === 0;
  });
  return root;
}

/** Removes the errors at and under `path`, and the messages of its ancestors. */
export function clearErrors(tree: ErrorTree, [key, ...rest]: string[]): ErrorTree {
  if (key === undefined) return {};
  const child = tree.children?.[key];
  if (!child) return tree.message ? { children: tree.children } : tree;
  const nextChild = rest.length > 0 ? clearErrors(child, rest) : undefined;
  if (nextChild === child && !tree.message) return tree;
  return { children: { ...tree.children, [key]: nextChild } };
}

/** A message that is already at `path` is kept. */
export function addError(tree: ErrorTree, [key, ...rest]: string[], message: string): ErrorTree {
  if (key === undefined) return tree.message ? tree : { ...tree, message };
  const child = addError(tree.children?.[key] ?? {}, rest, message);
  return { ...tree, children: { ...tree.children, [key]: child } };
}

export function findFirstError(tree: ErrorTree | undefined): ErrorTree | undefined {
  if (!tree || tree.isFirst) return tree;
  for (const child of Object.values(tree.children ?? {})) {
    const first = findFirstError(child);
    if (first) return first;
  }
  return undefined;
}
