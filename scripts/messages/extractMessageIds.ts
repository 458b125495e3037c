import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

/** The sorted ids of the `t` and `msg` calls under `sourceDirectory`. Lint ensures that each is a literal. */
export function extractMessageIds(sourceDirectory: string): string[] {
  const ids = new Set<string>();
  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node) && ts.isIdentifier(node.expression)) {
      const [id] = node.arguments;
      if (/^(t|msg)$/.test(node.expression.text) && ts.isStringLiteral(id)) ids.add(id.text);
    }
    ts.forEachChild(node, visitNode);
  }
  for (const fileName of readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })) {
    if (!/\.tsx?$/.test(fileName)) continue;
    const source = readFileSync(path.join(sourceDirectory, fileName), 'utf8');
    if (/\b(t|msg)\(/.test(source))
      visitNode(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest));
  }
  return [...ids].sort();
}
