import {formatProblem} from '../paths';
import {getDeclaredNames, getImports, readKotlinSources} from './kotlinSources';

/** Gradle generates these. */
const GENERATED_NAME_PATTERN = /\.(R|BuildConfig|specs\.\w+)$/;

/** Resolves the project's own imports in the modules that need the Android SDK to compile. */
export function checkImports(): string[] {
  const sources = (['app', 'core', 'keyboard'] as const).flatMap(readKotlinSources);
  const declaredNames = new Set(sources.flatMap(getDeclaredNames));
  const isResolved = (name: string) =>
    GENERATED_NAME_PATTERN.test(name) ||
    declaredNames.has(name) ||
    declaredNames.has(name.slice(0, name.lastIndexOf('.')));

  return sources.flatMap(source =>
    getImports(source)
      .filter(name => name.startsWith('app.keychime.') && !isResolved(name))
      .map(name => formatProblem(source.filePath, `the import ${name} has no declaration.`)),
  );
}
