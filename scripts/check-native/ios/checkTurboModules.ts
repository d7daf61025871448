import {existsSync} from 'node:fs';
import path from 'node:path';
import type {Node} from 'web-tree-sitter';
import {codegenConfig} from '../../../package.json';
import {formatProblem} from '../paths';
import {createObjectiveCParser, describeMessage, getMethodSignature, parseObjectiveCFile} from './parseObjectiveC';
import {findNodes, parseSwiftFile} from './parseSwiftFile';
import {IOS_DIRECTORY} from './paths';

const MODULES_DIRECTORY = path.join(IOS_DIRECTORY, 'Keychime/Modules');

function findAbsentValues(expectedValues: string[], actualValues: string[]): string[] {
  return expectedValues.filter(value => !actualValues.includes(value));
}

function findDeclaredMethods(specHeader: Node, typeName: string): Node[] {
  return specHeader
    .descendantsOfType(['protocol_declaration', 'class_interface'])
    .filter(declaration => declaration.firstNamedChild?.text === typeName)
    .flatMap(declaration => declaration.descendantsOfType('method_declaration'));
}

function compareAdapterWithSpec(adapter: Node, specHeader: Node, moduleName: string): string[] {
  const specSignatures = findDeclaredMethods(specHeader, `Native${moduleName}Spec`).map(getMethodSignature);
  if (specSignatures.length === 0) {
    return [`codegen produced no protocol Native${moduleName}Spec`];
  }
  const adapterSignatures = adapter.descendantsOfType('method_definition').map(getMethodSignature);
  const emitterSelectors = findDeclaredMethods(specHeader, `Native${moduleName}SpecBase`)
    .map(method => `@selector(${method.namedChild(1)?.text})`)
    .filter(selector => selector.startsWith('@selector(emit'));
  const adapterExpressions = adapter
    .descendantsOfType(['selector_expression', 'macro_type_specifier'])
    .map(expression => expression.text);

  return [
    ...findAbsentValues(specSignatures, adapterSignatures).map(signature => `does not implement ${signature}`),
    ...findAbsentValues([`KEYCHIME_TURBO_MODULE(${moduleName})`, ...emitterSelectors], adapterExpressions).map(
      expression => `does not use ${expression}`,
    ),
  ];
}

/** Omits a method whose parameter count differs from that of its `@objc` selector. */
function readSwiftSelectors(filePath: string): string[] {
  return findNodes(parseSwiftFile(filePath), 'function_declaration').flatMap(method => {
    const selector = findNodes(method, 'attribute')[0]?.text().match(/^@objc\((.+)\)$/)?.[1];
    const parameterCount = method.children().filter(child => child.kind() === 'parameter').length;
    return selector?.split(':').length === parameterCount + 1 ? [selector] : [];
  });
}

function compareAdapterWithSwift(adapter: Node, moduleName: string): string[] {
  const className = `${moduleName.replace(/^Keychime/, '')}Module`;
  const swiftMethods = readSwiftSelectors(path.join(MODULES_DIRECTORY, `${className}.swift`)).map(
    selector => `[${className} ${selector}]`,
  );
  const calledMethods = adapter
    .descendantsOfType('message_expression')
    .filter(message => message.childForFieldName('receiver')?.text.endsWith('Module'))
    .map(describeMessage);

  return [
    ...findAbsentValues(calledMethods, swiftMethods).map(method => `calls ${method}, which Swift does not declare`),
    ...findAbsentValues(swiftMethods, calledMethods).map(method => `does not call ${method}`),
  ];
}

export async function checkTurboModules(codegenDirectory: string): Promise<string[]> {
  const parser = await createObjectiveCParser();
  const headerPath = `build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;
  const specHeader = parseObjectiveCFile(parser, path.join(codegenDirectory, headerPath));

  return Object.entries(codegenConfig.ios.modulesProvider).flatMap(([moduleName, adapterName]) => {
    const adapterPath = path.join(MODULES_DIRECTORY, `${adapterName}.mm`);
    if (!existsSync(adapterPath)) {
      return [formatProblem(adapterPath, `the provider of ${moduleName} does not exist`)];
    }
    const adapter = parseObjectiveCFile(parser, adapterPath);
    return [
      ...(adapter.hasError ? ['has a syntax error'] : []),
      ...compareAdapterWithSpec(adapter, specHeader, moduleName),
      ...compareAdapterWithSwift(adapter, moduleName),
    ].map(message => formatProblem(adapterPath, message));
  });
}
