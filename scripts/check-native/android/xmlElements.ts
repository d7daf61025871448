import {readFileSync} from 'node:fs';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {formatProblem} from '../paths';

export type XmlElement = {tagName: string; attributes: Record<string, string>; text: string};

/** With `preserveOrder`, a node maps its tag name to its children. */
type ParsedNode = Record<string, ParsedNode[]> & {':@'?: Record<string, string>; '#text'?: string};

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
});

function flattenNodes(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(node =>
    Object.entries<ParsedNode[]>(node)
      .filter(([, children]) => Array.isArray(children))
      .flatMap(([tagName, children]) => [
        {tagName, attributes: node[':@'] ?? {}, text: children[0]?.['#text'] ?? ''},
        ...flattenNodes(children),
      ]),
  );
}

/** Returns all elements in document order. Throws if the file is not well-formed. */
export function readXmlElements(filePath: string): XmlElement[] {
  const xml = readFileSync(filePath, 'utf8');
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    throw new Error(formatProblem(filePath, `line ${validation.err.line}: ${validation.err.msg}`));
  }
  return flattenNodes(parser.parse(xml));
}
