import type {SgNode} from '@ast-grep/napi';
import {formatProblem} from '../paths';
import {parseSwiftFile} from './parseSwiftFile';
import {listIosFiles} from './paths';

/** The parser recovers from a missing token by inserting a leaf without text. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node];
  }
  return node.children().flatMap(findSyntaxErrors);
}

export function checkSwiftSyntax(): string[] {
  return listIosFiles('.swift').flatMap(filePath =>
    findSyntaxErrors(parseSwiftFile(filePath)).map(node =>
      formatProblem(filePath, `syntax error on line ${node.range().start.line + 1}`),
    ),
  );
}
