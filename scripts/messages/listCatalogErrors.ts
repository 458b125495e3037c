import { compileMessage, type MessageElement } from '../../src/core/messageFormat';
import type { Catalog } from './catalogFiles';

export interface CatalogError {
  kind: 'missing' | 'unused' | 'invalid' | 'placeholders';
  id: string;
}

const LITERAL_ELEMENT_TYPE = 0;

/** Argument names and `select` keys. Plural categories differ between languages, so they are omitted. */
function listPlaceholders(elements: MessageElement[]): string[] {
  return elements.flatMap((element) => {
    if (element.type === LITERAL_ELEMENT_TYPE || !('value' in element)) return [];
    if (!('options' in element)) return element.value;
    return Object.entries(element.options).flatMap(([key, { value }]) => [
      'pluralType' in element ? element.value : `${element.value}:${key}`,
      ...listPlaceholders(value),
    ]);
  });
}

function getSignature(source: string): string {
  return [...new Set(listPlaceholders(compileMessage(source, 'en').getAst()))].sort().join();
}

function findErrorKind(id: string, translation: string | undefined): CatalogError['kind'] | null {
  if (!translation) return 'missing';
  try {
    return getSignature(id) === getSignature(translation) ? null : 'placeholders';
  } catch {
    return 'invalid';
  }
}

export function listCatalogErrors(ids: readonly string[], catalog: Catalog): CatalogError[] {
  const usedIds = new Set(ids);
  return [...new Set([...ids, ...Object.keys(catalog)])].flatMap((id) => {
    const kind = usedIds.has(id) ? findErrorKind(id, catalog[id]) : 'unused';
    return kind ? { kind, id } : [];
  });
}
