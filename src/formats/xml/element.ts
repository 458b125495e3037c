/** An element without its namespace prefix. Children are in document order; values stay text. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
  /** The line on which the start tag ends; absent for an element that was not parsed. */
  lineNumber?: number;
}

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

/** Every element below `parent` called `name`, in document order. */
export function listDescendants(parent: XmlElement, name: string): XmlElement[] {
  const matches: XmlElement[] = [];
  const visitChildren = ({ children }: XmlElement): void => {
    for (const child of children) {
      if (child.name === name) matches.push(child);
      if (child.children.length > 0) visitChildren(child);
    }
  };
  visitChildren(parent);
  return matches;
}

/** Empty when `parent` has no child called `name`. */
export function getChildText(parent: XmlElement | undefined, name: string): string {
  return findChild(parent, name)?.text ?? '';
}
