import type {SgNode} from '@ast-grep/napi';
import {parseSourceFile} from '../parseSourceFile';

export function parseSwiftFile(filePath: string): SgNode {
  return parseSourceFile('swift', filePath);
}

export function findNodes(root: SgNode, ...kinds: string[]): SgNode[] {
  return root.findAll({rule: {any: kinds.map(kind => ({kind}))}});
}

export function getImportedModules(root: SgNode): string[] {
  return findNodes(root, 'import_declaration').flatMap(
    declaration => findNodes(declaration, 'simple_identifier')[0]?.text() ?? [],
  );
}

export function getIdentifiers(root: SgNode): string[] {
  const nodes = findNodes(root, 'simple_identifier', 'type_identifier');
  return [...new Set(nodes.map(node => node.text()))];
}
