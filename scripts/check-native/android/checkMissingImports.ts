import {formatProblem} from '../paths';
import {findNodes, getDeclaredNames, getImports, readKotlinSources, type KotlinSource} from './kotlinSources';

const getSimpleName = (name: string) => name.slice(name.lastIndexOf('.') + 1);

/** Returns the capitalized identifiers that follow no dot: types, objects and constants. */
function getUnqualifiedNames({root}: KotlinSource): string[] {
  const names = ['simple_identifier', 'type_identifier']
    .flatMap(kind => findNodes(root, kind))
    .filter(node => node.prev()?.text() !== '.')
    .map(node => node.text());
  return [...new Set(names)].filter(name => /^[A-Z]/.test(name));
}

/** Finds each type or constant of another project package that a file uses without an import. */
export function checkMissingImports(): string[] {
  const uncompiledSources = (['app', 'keyboard'] as const).flatMap(readKotlinSources);
  const declaredNames = [...uncompiledSources, ...readKotlinSources('core')].flatMap(getDeclaredNames);
  const projectNames = new Set(declaredNames.map(getSimpleName));

  return uncompiledSources.flatMap(source => {
    const importedNames = getImports(source).map(getSimpleName);
    const isInScope = (name: string) =>
      importedNames.includes(name) || declaredNames.includes(`${source.packageName}.${name}`);
    return getUnqualifiedNames(source)
      .filter(name => projectNames.has(name) && !isInScope(name))
      .map(name => formatProblem(source.filePath, `${name} is not imported.`));
  });
}
