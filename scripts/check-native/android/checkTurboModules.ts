import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {SgNode} from '@ast-grep/napi';
import {listFiles} from '../paths';
import {findNodes, getChildText, readKotlinSources, type KotlinSource} from './kotlinSources';

const IOS_ONLY_SPEC_NAME = 'NativeKeychimeBackgroundTaskSpec';
const KOTLIN_TYPES: Record<string, string> = {void: 'Unit', boolean: 'Boolean', double: 'Double'};
const LIFECYCLE_SIGNATURES = ['initialize(): Unit', 'invalidate(): Unit'];

/** Converts a Java declaration such as `@Nullable String url` to its name and Kotlin type. */
function parseJavaDeclaration(declaration: string): {name: string; type: string} {
  const [name = '', javaType = '', annotation] = declaration.trim().split(' ').reverse();
  return {name, type: (KOTLIN_TYPES[javaType] ?? javaType) + (annotation ? '?' : '')};
}

/** Codegen writes each abstract method on one line. */
function readSpecSignatures(specPath: string): string[] {
  const methods = readFileSync(specPath, 'utf8').matchAll(/public abstract (.+)\((.*)\);/g);
  return Array.from(methods, ([, declaration = '', parameters = '']) => {
    const {name, type} = parseJavaDeclaration(declaration);
    const parameterTypes = parameters.split(',').map(text => parseJavaDeclaration(text).type);
    return `${name}(${parameterTypes.join(', ')}): ${type}`;
  });
}

function getDeclaredType(node: SgNode): string {
  return getChildText(node, 'user_type') || getChildText(node, 'nullable_type') || 'Unit';
}

function getOverrideSignatures(classNode: SgNode): string[] {
  const members = findNodes(classNode, 'class_body')[0]?.children() ?? [];
  return members
    .filter(member => getChildText(member, 'modifiers').includes('override'))
    .map(method => {
      const name = getChildText(method, 'simple_identifier');
      const parameterTypes = method
        .children()
        .filter(child => child.kind() === 'function_value_parameters')
        .flatMap(parameters => findNodes(parameters, 'parameter').map(getDeclaredType));
      return `${name}(${parameterTypes.join(', ')}): ${getDeclaredType(method)}`;
    });
}

function checkTurboModule(specPath: string, sources: KotlinSource[]): string[] {
  const specName = path.parse(specPath).name;
  const classNode = sources
    .flatMap(({root}) => findNodes(root, 'class_declaration'))
    .find(node => getChildText(node, 'delegation_specifier').startsWith(`${specName}(`));
  if (!classNode) {
    return [`No Kotlin class extends ${specName}.`];
  }

  const className = getChildText(classNode, 'type_identifier');
  const expectedSignatures = readSpecSignatures(specPath);
  const actualSignatures = getOverrideSignatures(classNode);
  const isRegistered = sources
    .flatMap(({root}) => findNodes(root, 'value_argument'))
    .some(node => node.text() === `${specName}.NAME to ::${className}`);
  return [
    ...expectedSignatures
      .filter(signature => !actualSignatures.includes(signature))
      .map(signature => `${className} does not override ${signature}.`),
    ...actualSignatures
      .filter(signature => ![...expectedSignatures, ...LIFECYCLE_SIGNATURES].includes(signature))
      .map(signature => `${className} overrides ${signature}, which ${specName} lacks.`),
    ...(isRegistered ? [] : [`KeychimePackage does not register ${className}.`]),
  ];
}

/** Compares the Java classes that codegen generates with their Kotlin subclasses. */
export function checkTurboModules(codegenDirectory: string): string[] {
  const specPaths = listFiles(codegenDirectory, 'Spec.java').filter(specPath => {
    const specName = path.parse(specPath).name;
    return specName.startsWith('NativeKeychime') && specName !== IOS_ONLY_SPEC_NAME;
  });
  if (specPaths.length === 0) {
    return [`${codegenDirectory} has no generated Keychime spec.`];
  }
  const sources = readKotlinSources('app');
  return specPaths.flatMap(specPath => checkTurboModule(specPath, sources));
}
