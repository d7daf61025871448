import path from 'node:path';
import {formatProblem} from '../paths';
import {findNodes, getChildText, getMainDirectory, readKotlinSources} from './kotlinSources';
import type {GradleModule, KotlinSource} from './kotlinSources';
import {readXmlElements} from './xmlElements';

const COMPONENT_TAG_NAMES = ['application', 'activity', 'service', 'receiver', 'provider'];
const COMPONENT_SUPERCLASS_PATTERN = /^\w*(Application|Activity|Service|Receiver|Provider)\(/;

function getComponentClassNames({root, packageName}: KotlinSource): string[] {
  return findNodes(root, 'class_declaration')
    .filter(node => COMPONENT_SUPERCLASS_PATTERN.test(getChildText(node, 'delegation_specifier')))
    .filter(node => !getChildText(node, 'modifiers').includes('abstract'))
    .map(node => `${packageName}.${getChildText(node, 'type_identifier')}`);
}

function checkManifest(gradleModule: GradleModule, namespace: string): string[] {
  const manifestPath = path.join(getMainDirectory(gradleModule), 'AndroidManifest.xml');
  const classNames = readKotlinSources(gradleModule).flatMap(getComponentClassNames);
  const declaredNames = readXmlElements(manifestPath)
    .filter(element => COMPONENT_TAG_NAMES.includes(element.tagName))
    .filter(element => element.attributes['tools:node'] !== 'remove')
    .flatMap(element => element.attributes['android:name'] ?? [])
    .map(name => (name.startsWith('.') ? namespace + name : name));

  return [
    ...declaredNames
      .filter(name => !classNames.includes(name))
      .map(name => `the component ${name} has no class.`),
    ...classNames
      .filter(name => !declaredNames.includes(name))
      .map(name => `the component class ${name} is not declared.`),
  ].map(message => formatProblem(manifestPath, message));
}

export function checkManifests(): string[] {
  return [
    ...checkManifest('app', 'app.keychime'),
    ...checkManifest('keyboard', 'app.keychime.keyboard'),
  ];
}
