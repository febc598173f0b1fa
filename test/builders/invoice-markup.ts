type XmlValue = string | number | null | undefined;

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Returns one element for each entry that has a value, in the order of the keys. */
export function buildFields(fields: Record<string, XmlValue>): string {
  return Object.entries(fields)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => `<${name}>${escapeXml(String(value))}</${name}>`)
    .join('\n');
}

/** Wraps ready-made markup. Returns an empty string when there is none. */
export function buildSection(name: string, ...children: (string | false | undefined)[]): string {
  const content = children.filter(Boolean).join('\n');
  return content && `<${name}>\n${content}\n</${name}>`;
}

export function buildXmlDocument(rootName: string, attributes: string, children: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<p:${rootName} ${attributes}>`,
    ...children.filter(Boolean),
    `</p:${rootName}>`,
  ].join('\n');
}
