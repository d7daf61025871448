import {readFileSync} from 'node:fs';
import {Language, Parser, type Node} from 'web-tree-sitter';

export async function createObjectiveCParser(): Promise<Parser> {
  await Parser.init();
  const language = await Language.load(require.resolve('tree-sitter-objc/tree-sitter-objc.wasm'));
  return new Parser().setLanguage(language);
}

export function parseObjectiveCFile(parser: Parser, filePath: string): Node {
  // The grammar does not recognize a protocol that directly follows this macro.
  const source = readFileSync(filePath, 'utf8').replace('NS_ASSUME_NONNULL_BEGIN', '');
  const tree = parser.parse(source);
  if (!tree) {
    throw new Error(`The parser returned no syntax tree for ${filePath}.`);
  }
  return tree.rootNode;
}

/** Returns a method's selector with its types, for example `(void)stopGroup:(NSString*)`. */
export function getMethodSignature(method: Node): string {
  return method.namedChildren
    .filter(child => child.type !== 'compound_statement')
    .map(child => (child.type === 'method_parameter' ? `:${child.firstNamedChild?.text}` : child.text))
    .join('')
    .replace(/\s/g, '');
}

/** Returns the receiver and the selector, for example `[AlarmsModule stopGroup:resolve:reject:]`. */
export function describeMessage(message: Node): string {
  const selector = message
    .childrenForFieldName('method')
    .map(label => (label.nextSibling?.type === ':' ? `${label.text}:` : label.text))
    .join('');
  return `[${message.childForFieldName('receiver')?.text} ${selector}]`;
}
