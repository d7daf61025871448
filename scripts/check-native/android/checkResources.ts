import path from 'node:path';
import {formatProblem, listFiles} from '../paths';
import {findNodes, getMainDirectory, readKotlinSources} from './kotlinSources';
import type {GradleModule, KotlinSource} from './kotlinSources';
import {readXmlElements} from './xmlElements';

/** `resource` has the form `type/name`. */
type Reference = {filePath: string; resource: string};

function readXmlValues(filePath: string): string[] {
  return readXmlElements(filePath).flatMap(({attributes, text}) => [
    ...Object.values(attributes),
    text,
  ]);
}

function getDefinedResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type === 'values') {
    return readXmlElements(filePath).map(
      ({tagName, attributes}) => `${tagName.replace(/^\w+-array$/, 'array')}/${attributes.name}`,
    );
  }
  const values = filePath.endsWith('.xml') ? readXmlValues(filePath) : [];
  const viewIds = values.filter(value => value.startsWith('@+')).map(value => value.slice(2));
  return [`${type}/${path.parse(filePath).name}`, ...viewIds];
}

function getXmlReferences(filePath: string): Reference[] {
  return readXmlValues(filePath)
    .filter(value => /^@\w+\//.test(value))
    .map(value => ({filePath, resource: value.slice(1)}));
}

function getKotlinReferences({filePath, root}: KotlinSource): Reference[] {
  return findNodes(root, 'navigation_expression').flatMap(node => {
    const match = /^R\.(\w+)\.(\w+)$/.exec(node.text());
    return match ? [{filePath, resource: `${match[1]}/${match[2]}`}] : [];
  });
}

function checkModuleResources(gradleModule: GradleModule): string[] {
  const mainDirectory = getMainDirectory(gradleModule);
  const resourcePaths = listFiles(path.join(mainDirectory, 'res'), '').filter(path.extname);
  const definedResources = new Set(resourcePaths.flatMap(getDefinedResources));
  const references = [
    ...listFiles(mainDirectory, '.xml').flatMap(getXmlReferences),
    ...readKotlinSources(gradleModule).flatMap(getKotlinReferences),
  ];
  return references
    .filter(({resource}) => !definedResources.has(resource))
    .map(({filePath, resource}) => formatProblem(filePath, `@${resource} is not defined.`));
}

export function checkResources(): string[] {
  return [...checkModuleResources('app'), ...checkModuleResources('keyboard')];
}
