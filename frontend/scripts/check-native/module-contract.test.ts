import { describe, expect, test } from 'vitest';

import { readNativeContract, readWrapperContract } from './module-contract';
import { listNativeSources, readSource } from './native-sources';

const ENGINE_PORT_PATH = '../packages/engine/src/session/host-port.ts';
const KEYBOARD_WRAPPER_PATH = 'modules/input-method/src/keyboard-module.ts';

function findNativeSource(fileName: string): string {
  const filePath = listNativeSources().find((source) => source.endsWith(`/${fileName}`));
  if (!filePath) throw new Error(`No native source is named ${fileName}`);
  return filePath;
}

/** The distinct values of the pattern's first group, sorted. */
function findMatches(source: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(source.matchAll(pattern), (match) => match[1]))].sort();
}

function readTypeDeclaration(filePath: string, typeName: string): string {
  return readSource(filePath).split(`export type ${typeName} =`)[1].split('\n\n')[0];
}

test('a contract holds the argument types of each function', () => {
  const { functions } = readWrapperContract(KEYBOARD_WRAPPER_PATH);

  expect(functions.playKeyFeedback).toEqual({ isAsync: true, argumentTypes: ['string | null', 'boolean'] });
});

describe.each([
  {
    language: 'Kotlin',
    extension: 'kt',
    hostName: 'KeyboardService',
    platform: 'android',
    typeName: 'Android',
  },
  {
    language: 'Swift',
    extension: 'swift',
    hostName: 'KeyboardHostController',
    platform: 'ios',
    typeName: 'Ios',
  },
])('$language', ({ extension, hostName, platform, typeName }) => {
  const readNativeSource = (name: string): string => readSource(findNativeSource(`${name}.${extension}`));
  const findDictionaryKeys = (name: string): string[] =>
    findMatches(readNativeSource(name), /"(\w+)"(?: to |: )/g);

  test.each([
    ['KeyboardModule', KEYBOARD_WRAPPER_PATH],
    ['SystemModule', 'modules/input-method/src/system-module.ts'],
    ['PersonalTextModule', 'modules/personal-text/src/personal-text-module.ts'],
  ])('%s has the functions, arguments and events of its wrapper', (className, wrapperPath) => {
    expect(readNativeContract(findNativeSource(`${className}.${extension}`))).toEqual(
      readWrapperContract(wrapperPath),
    );
  });

  test('the host emits exactly the declared events', () => {
    const { events } = readWrapperContract(KEYBOARD_WRAPPER_PATH);

    expect(findMatches(readNativeSource(hostName), /emit\("(\w+)"/g)).toEqual(events.sort());
  });

  test('the editor handles every type of edit', () => {
    const editTypes = findMatches(readTypeDeclaration(ENGINE_PORT_PATH, 'EditOperation'), /type: '(\w+)'/g);

    expect(findMatches(readNativeSource('FieldEditor'), /"(\w+)"(?: ->|:\n)/g)).toEqual(editTypes);
  });

  test('the edit record has every field except the action, which the focused field determines', () => {
    const declarations = ['EditOperation', 'TextEdit'].map((name) =>
      readTypeDeclaration(ENGINE_PORT_PATH, name),
    );
    const fields = findMatches(declarations.join(), /readonly (\w+):/g).filter((name) => name !== 'action');

    expect(findMatches(readNativeSource('TextEdit'), /@Field var (\w+)/g)).toEqual(fields);
  });

  test.each([
    [hostName, 'src/services/text-input-host.ts', 'HostEnvironment'],
    [hostName, ENGINE_PORT_PATH, 'FieldSnapshot'],
    [hostName, KEYBOARD_WRAPPER_PATH, 'FieldStartEvent'],
    ['FieldEditor', ENGINE_PORT_PATH, 'FieldText'],
    ['FieldEditor', `modules/input-method/src/${platform}-traits.ts`, `${typeName}FieldDescription`],
  ])('%s sends every field of %s %s', (className, filePath, payloadName) => {
    const fields = findMatches(readTypeDeclaration(filePath, payloadName), /^ {2}(?:readonly )?(\w+):/gm);

    expect(fields).not.toEqual([]);
    expect(findDictionaryKeys(className)).toEqual(expect.arrayContaining(fields));
  });
});
