import { decodeXML } from 'entities/decode';
import XmlBuilder from 'fast-xml-builder';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { createFailure, createSuccess, type Outcome } from '@/domain/outcome';

/** An element without its namespace prefix. Children are in document order; values stay text. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

/** The order-preserving form of fast-xml-parser: one key for the name, and one for attributes. */
type OrderedNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';
const TREE_OPTIONS = { preserveOrder: true, ignoreAttributes: false, attributeNamePrefix: '' };

/** Decodes character references and XML's five entities. It keeps no declared entity. */
const ENTITY_DECODER = {
  decode: decodeXML,
  setExternalEntities: (): void => {},
  addInputEntities: (): void => {},
  setXmlVersion: (): void => {},
  reset: (): void => {},
};

export function createElement(
  name: string,
  attributes: XmlElement['attributes'] = {},
  content: XmlElement[] | string = [],
): XmlElement {
  return typeof content === 'string'
    ? { name, attributes, children: [], text: content }
    : { name, attributes, children: content, text: '' };
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

/** Every element reached from `parent` through children with the names in `path`. */
export function listElements(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) =>
      elements.flatMap(({ children }) => children.filter((child) => child.name === name)),
    [parent],
  );
}

function appendNodes(element: XmlElement, nodes: OrderedNode[]): XmlElement {
  for (const node of nodes) {
    for (const key in node) {
      if (key === TEXT_KEY) {
        element.text += (element.text === '' ? '' : ' ') + String(node[key]);
      } else if (key !== ATTRIBUTES_KEY) {
        const child = createElement(key, node[ATTRIBUTES_KEY] as XmlElement['attributes']);
        element.children.push(appendNodes(child, node[key] as OrderedNode[]));
      }
    }
  }
  return element;
}

/** Returns the root element. */
export function parseXml(text: string): Outcome<XmlElement> {
  // The parser alone accepts a truncated file.
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    return createFailure(
      'invalidXml',
      [],
      `The file is damaged or incomplete near line ${validation.err.line}`,
    );
  }
  const parser = new XMLParser({
    ...TREE_OPTIONS,
    parseTagValue: false,
    removeNSPrefix: true,
    ignoreDeclaration: true,
    ignorePiTags: true,
    entityDecoder: ENTITY_DECODER,
  });
  try {
    return createSuccess(appendNodes(createElement(''), parser.parse(text)).children[0]);
  } catch (error) {
    return createFailure('invalidXml', [], `The file cannot be read: ${(error as Error).message}`);
  }
}

/** XML 1.0 cannot hold most control characters, even as references. */
function replaceControlCharacters(text: string): string {
  return text.replace(/[^\x20-\ufffd]/g, ' ');
}

function convertToNode({ name, attributes, children, text }: XmlElement): OrderedNode {
  const entries = Object.entries(attributes).flatMap(([key, value]) =>
    value === undefined ? [] : [[key, replaceControlCharacters(value)]],
  );
  return {
    [name]:
      text === '' ? children.map(convertToNode) : [{ [TEXT_KEY]: replaceControlCharacters(text) }],
    [ATTRIBUTES_KEY]: Object.fromEntries(entries),
  };
}

/** A document to be encoded as UTF-8. Undefined attributes are omitted. */
export function writeXml(root: XmlElement): string {
  const builder = new XmlBuilder({
    ...TREE_OPTIONS,
    format: true,
    suppressEmptyNode: true,
    suppressBooleanAttributes: false,
  });
  return `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build([convertToNode(root)]).trim()}\n`;
}
