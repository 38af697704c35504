import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { FRONTEND_DIRECTORY, OUTPUT_DIRECTORY, runExpo } from './expo-command';

export type Bundle = { bytecodeBytes: number; sources: string[]; assetNames: string[] };

const APP_ONLY_SOURCE_PATTERNS = [
  /\/frontend\/src\/(features|navigation|root)\//,
  /\/node_modules\/(@react-navigation|react-native-screens|react-native-reanimated|expo-image|react-hook-form)\//,
  /\/dev\/(preview|server|stand-ins)\//,
];

/** The sources that must not be in the keyboard's bundle. */
export function findAppOnlySources(sources: readonly string[]): string[] {
  return sources.filter((source) => APP_ONLY_SOURCE_PATTERNS.some((pattern) => pattern.test(source)));
}

/** Builds a release bundle with the command that Gradle and Xcode run, and compiles it to Hermes bytecode. */
export function exportBundle(platform: 'android' | 'ios', entryFileName: string): Bundle {
  const directory = path.join(OUTPUT_DIRECTORY, `${platform}-${path.parse(entryFileName).name}`);
  const bytecodePath = path.join(directory, 'bundle.hbc');
  const sourceMapPath = `${bytecodePath}.map`;
  const assetDirectory = path.join(directory, 'assets');
  runExpo('cli', [
    'export:embed',
    '--bytecode',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', path.join(FRONTEND_DIRECTORY, entryFileName)],
    ...[
      '--bundle-output',
      bytecodePath,
      '--sourcemap-output',
      sourceMapPath,
      '--assets-dest',
      assetDirectory,
    ],
  ]);
  return {
    bytecodeBytes: statSync(bytecodePath).size,
    sources: JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
    assetNames: readdirSync(assetDirectory, { recursive: true, encoding: 'utf8' }),
  };
}
