import path from 'node:path';
import type {SgNode} from '@ast-grep/napi';
import {parseSourceFile} from '../parseSourceFile';
import {ANDROID_DIRECTORY, listFiles} from '../paths';

export type GradleModule = 'app' | 'core' | 'keyboard';

export type KotlinSource = {filePath: string; packageName: string; root: SgNode};

export function getMainDirectory(gradleModule: GradleModule): string {
  return path.join(ANDROID_DIRECTORY, gradleModule, 'src/main');
}

export function findNodes(node: SgNode, kind: string): SgNode[] {
  return node.findAll({rule: {kind}});
}

export function getChildText(node: SgNode | undefined, kind: string): string {
  const child = node?.children().find(candidate => candidate.kind() === kind);
  return child?.text() ?? '';
}

export function readKotlinSources(gradleModule: GradleModule): KotlinSource[] {
  return listFiles(getMainDirectory(gradleModule), '.kt').map(filePath => {
    const root = parseSourceFile('kotlin', filePath);
    const packageName = getChildText(findNodes(root, 'package_header')[0], 'identifier');
    return {filePath, packageName, root};
  });
}

export function getImports({root}: KotlinSource): string[] {
  return findNodes(root, 'import_header').map(header => getChildText(header, 'identifier'));
}

/** Returns the qualified names of the top-level classes, objects, functions and properties. */
export function getDeclaredNames({root, packageName}: KotlinSource): string[] {
  return root.children().flatMap(declaration => {
    const variable = declaration.children().find(child => child.kind() === 'variable_declaration');
    const name =
      getChildText(declaration, 'type_identifier') ||
      getChildText(variable ?? declaration, 'simple_identifier');
    return name ? [`${packageName}.${name}`] : [];
  });
}
