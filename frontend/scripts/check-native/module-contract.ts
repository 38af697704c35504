import type { SgNode } from '@ast-grep/napi';

import { parseSource } from './native-sources';

export type ModuleContract = {
  name: string;
  events: string[];
  /** Each function's JavaScript argument types, and whether it returns a promise. */
  functions: Record<string, { isAsync: boolean; argumentTypes: string[] }>;
};

/** The JavaScript type that each declared type converts from. Types not listed here keep their name. */
const JAVASCRIPT_TYPES: Record<string, string> = {
  String: 'string',
  URL: 'string',
  PersonalTextSource: 'string',
  'String?': 'string | null',
  'KeySound | null': 'string | null',
  Int: 'number',
  Double: 'number',
  Bool: 'boolean',
  Boolean: 'boolean',
  ByteArray: 'Uint8Array',
  Data: 'Uint8Array',
};

function findAllOfKind(node: SgNode, kind: string): SgNode[] {
  return node.findAll({ rule: { kind } });
}

function getStringLiterals(source: string): string[] {
  return Array.from(source.matchAll(/["'](\w+)["']/g), (match) => match[1]);
}

/** `parameters` have the form `name: Type`. A native `Promise` parameter is not passed from JavaScript. */
function getArgumentTypes(parameters: SgNode[]): string[] {
  return parameters
    .map((parameter) => parameter.text().replace(/^\w+: /, ''))
    .filter((type) => type !== 'Promise')
    .map((type) => JAVASCRIPT_TYPES[type] ?? type);
}

function findCalls(root: SgNode, regex: string): SgNode[] {
  return root.findAll({ rule: { kind: 'call_expression', regex } });
}

/** Reads the definition of an Expo module in Kotlin or Swift. */
export function readNativeContract(filePath: string): ModuleContract {
  const root = parseSource(filePath);
  const [parameterListKind, parameterKind] = filePath.endsWith('.kt')
    ? ['lambda_parameters', 'variable_declaration']
    : ['lambda_function_type', 'lambda_parameter'];
  const functions = findCalls(root, String.raw`(?s)^(Async)?Function[<(].*\}$`).map((call) => {
    const [lambda] = findAllOfKind(call, 'lambda_literal');
    const parameterList = lambda.children().find((child) => child.kind() === parameterListKind);
    const argumentTypes = getArgumentTypes(parameterList ? findAllOfKind(parameterList, parameterKind) : []);
    return [getStringLiterals(call.text())[0], { isAsync: call.text().startsWith('Async'), argumentTypes }];
  });
  return {
    name: getStringLiterals(findCalls(root, String.raw`^Name\(`)[0].text())[0],
    events: findCalls(root, String.raw`^Events\(`).flatMap((call) => getStringLiterals(call.text())),
    functions: Object.fromEntries(functions),
  };
}

function findMethods(root: SgNode, typeNameSuffix: string): SgNode[] {
  return findAllOfKind(root, 'type_alias_declaration')
    .filter((declaration) => declaration.field('name')?.text().endsWith(typeNameSuffix))
    .flatMap((declaration) => findAllOfKind(declaration, 'method_signature'));
}

/** Reads a typed wrapper, which declares the types `…Functions` and `…Events`. */
export function readWrapperContract(filePath: string): ModuleContract {
  const root = parseSource(filePath);
  const getName = (method: SgNode): string => method.children()[0].text();
  const functions = findMethods(root, 'Functions').map((method) => [
    getName(method),
    {
      isAsync: method.text().includes('): Promise<'),
      argumentTypes: getArgumentTypes(findAllOfKind(method, 'required_parameter')),
    },
  ]);
  return {
    name: getStringLiterals(findCalls(root, '^requireNativeModule')[0].text())[0],
    events: findMethods(root, 'Events').map(getName),
    functions: Object.fromEntries(functions),
  };
}
