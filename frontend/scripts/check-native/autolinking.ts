import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FRONTEND_DIRECTORY, runExpo } from './expo-command';

const LOCAL_MODULE_CLASSES = ['KeyboardModule', 'SystemModule', 'PersonalTextModule'];

function resolveModules(platform: 'android' | 'apple'): { packageName: string }[] {
  return JSON.parse(runExpo('autolinking', ['resolve', '--platform', platform, '--json'])).modules;
}

export function checkAutolinking(): void {
  for (const platform of ['android', 'apple'] as const) {
    const resolution = JSON.stringify(resolveModules(platform));
    const missingClasses = LOCAL_MODULE_CLASSES.filter(
      (name) => !new RegExp(`[."]${name}"`).test(resolution),
    );
    assert.deepEqual(missingClasses, [], `Autolinking for ${platform} omits ${missingClasses.join(', ')}`);
  }
}

function readAppOnlyModules(): string[] {
  const pods = readFileSync(path.join(FRONTEND_DIRECTORY, 'targets/keyboard/pods.rb'), 'utf8');
  const list = /app_only_modules = %w\[([^\]]*)\]/.exec(pods)?.[1];
  assert.ok(list, 'targets/keyboard/pods.rb has no app_only_modules list');
  return list.trim().split(/\s+/);
}

/** These are part of Expo's runtime, whether or not the bundle has a file of theirs. */
const RUNTIME_MODULES = ['expo-modules-jsi', '@expo/log-box'];

/** The extension must link an Expo module if, and only if, its bundle imports it. */
export function checkExtensionPods(keyboardSources: readonly string[]): void {
  const appOnlyModules = readAppOnlyModules();
  for (const { packageName } of resolveModules('apple')) {
    if (RUNTIME_MODULES.includes(packageName)) continue;
    // Matches both node_modules/<name>/ and modules/<name>/.
    const isImported = keyboardSources.some((source) => source.includes(`modules/${packageName}/`));
    const message = isImported
      ? `The keyboard bundle imports ${packageName}, which targets/keyboard/pods.rb excludes`
      : `The keyboard bundle does not import ${packageName}; add it to app_only_modules in targets/keyboard/pods.rb`;
    assert.notEqual(appOnlyModules.includes(packageName), isImported, message);
  }
}
