import { SaxesParser } from 'saxes';

const CHUNK_BYTES = 32 * 1024;

export type Attributes = Partial<Record<string, string>>;

/** Element names come without their namespace prefix. */
export interface XmlVisitor {
  onOpen?: (name: string, attributes: Attributes) => void;
  /** `text` is the content of an element that has no children. */
  onClose?: (name: string, text: string) => void;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Decodes `xml` a chunk at a time, so that it never exists as one string. */
export function visitXml(xml: Uint8Array, { onOpen, onClose }: XmlVisitor): void {
  const parser = new SaxesParser({ xmlns: false, position: false });
  let text = '';
  const appendText = (part: string): void => {
    text += part;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    onOpen?.(removePrefix(name), attributes);
  });
  parser.on('closetag', ({ name }) => onClose?.(removePrefix(name), text));

  const decoder = new TextDecoder();
  for (let offset = 0; offset < xml.length; offset += CHUNK_BYTES) {
    parser.write(decoder.decode(xml.subarray(offset, offset + CHUNK_BYTES), { stream: true }));
  }
  parser.close();
}

/** The attributes of each child of the elements that are named `parentName`. */
export function listChildren(xml: Uint8Array, parentName: string): Attributes[] {
  const children: Attributes[] = [];
  const openNames: string[] = [];
  visitXml(xml, {
    onOpen(name, attributes) {
      if (openNames.at(-1) === parentName) children.push(attributes);
      openNames.push(name);
    },
    onClose: () => openNames.pop(),
  });
  return children;
}
