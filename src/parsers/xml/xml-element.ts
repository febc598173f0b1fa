const TEXT_KEY = '#text';

/** One child in fast-xml-parser's ordered form: `{ [localName]: element }` or `{ '#text': text }`. */
type XmlNode = Readonly<Record<string, XmlElement | string | undefined>>;

/** An element is the list of its children. Attributes are not kept. */
export type XmlElement = readonly XmlNode[];

// A loop, since a callback for each node is a measurable part of an import without a JIT.
function findChild(element: XmlElement, name: string): XmlElement | null {
  for (const node of element) {
    const child = node[name];
    if (typeof child === 'object') return child;
  }
  return null;
}

/** Follows `path` through the first child of each local name. */
export function getChild(parent: XmlElement | null, ...path: string[]): XmlElement | null {
  let element = parent;
  for (const name of path) element &&= findChild(element, name);
  return element;
}

export function getChildren(parent: XmlElement | null, name: string): XmlElement[] {
  return (parent ?? []).map((node) => node[name]).filter((child) => typeof child === 'object');
}

/** Returns the trimmed text at `path`, or null when the element is absent or blank. */
export function getText(parent: XmlElement | null, ...path: string[]): string | null {
  const element = getChild(parent, ...path);
  if (!element) return null;
  let text = '';
  for (const node of element) {
    const value = node[TEXT_KEY];
    if (typeof value === 'string') text += value;
  }
  return text.trim() || null;
}

export function getTexts(parent: XmlElement | null, name: string): string[] {
  return getChildren(parent, name)
    .map((child) => getText(child))
    .filter((text) => text !== null);
}

/** False for an element that holds only text, such as an unused section left in by a template. */
export function hasChildren(element: XmlElement): boolean {
  return element.some((node) => node[TEXT_KEY] === undefined);
}
