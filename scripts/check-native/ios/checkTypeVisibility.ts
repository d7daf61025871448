import {formatProblem} from '../paths';
import {findNodes, getIdentifiers, getImportedModules, parseSwiftFile} from './parseSwiftFile';
import {listCoreSourceFiles} from './paths';
import type {XcodeTarget} from './readXcodeTargets';

type TypeDeclaration = {name: string; filePath: string; accessLevel: string; isTopLevel: boolean};

function readTypeDeclarations(filePath: string): TypeDeclaration[] {
  return findNodes(parseSwiftFile(filePath), 'class_declaration', 'protocol_declaration', 'typealias_declaration')
    .filter(node => node.field('declaration_kind')?.text() !== 'extension')
    .map(node => {
      const modifiers = node.children().find(child => child.kind() === 'modifiers');
      return {
        name: node.field('name')?.text() ?? '',
        filePath,
        accessLevel: modifiers?.find({rule: {kind: 'visibility_modifier'}})?.text() ?? 'internal',
        isTopLevel: node.parent()?.kind() === 'source_file',
      };
    });
}

function listSwiftMembers(target: XcodeTarget): string[] {
  return target.memberPaths.filter(filePath => filePath.endsWith('.swift'));
}

/** Finds uses of the project's own types that target membership, imports or access control forbid. */
export function checkTypeVisibility(targets: XcodeTarget[]): string[] {
  const coreTypes = listCoreSourceFiles().flatMap(readTypeDeclarations);
  const publicCoreTypes = coreTypes.filter(type => type.accessLevel === 'public');
  const targetTypes = [...new Set(targets.flatMap(listSwiftMembers))].flatMap(readTypeDeclarations);
  const projectTypeNames = new Set([...coreTypes, ...targetTypes].filter(type => type.isTopLevel).map(type => type.name));

  return targets.flatMap(target =>
    listSwiftMembers(target).flatMap(filePath => {
      const root = parseSwiftFile(filePath);
      const visibleTypes = [
        ...(getImportedModules(root).includes('KeychimeCore') ? publicCoreTypes : []),
        ...targetTypes.filter(type =>
          type.accessLevel.endsWith('private') ? type.filePath === filePath : target.memberPaths.includes(type.filePath),
        ),
      ];
      return getIdentifiers(root)
        .filter(name => projectTypeNames.has(name) && !visibleTypes.some(type => type.name === name))
        .map(name => formatProblem(filePath, `the type ${name} is not visible in the target ${target.name}`));
    }),
  );
}
