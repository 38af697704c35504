import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';

import { checkAndroidProject } from './android-project';
import { checkAutolinking, checkExtensionPods } from './autolinking';
import { type Bundle, exportBundle, findAppOnlySources } from './bundles';
import { OUTPUT_DIRECTORY } from './expo-command';
import { checkIosProject } from './ios-project';
import { findSyntaxErrors, listNativeSources, readSource } from './native-sources';
import { generateNativeProjects } from './prebuild';

function checkSyntax(): void {
  const filePaths = listNativeSources();
  const errors = filePaths.flatMap((filePath) => findSyntaxErrors(filePath));
  assert.deepEqual(errors, [], `Syntax errors at ${errors.join(', ')}`);
  const lineCount = filePaths.map(readSource).join('').split('\n').length - 1;
  console.log(`Kotlin and Swift: ${filePaths.length} files and ${lineCount} lines parse`);
}

function checkBundle(label: string, bundle: Bundle, packAssetPattern: RegExp): void {
  const hasPack = bundle.assetNames.some((name) => packAssetPattern.test(name));
  assert.ok(hasPack, `The assets of "${label}" include no file that matches ${packAssetPattern}`);
  const megabytes = (bundle.bytecodeBytes / 1e6).toFixed(2);
  console.log(`${label}: ${megabytes} MB of bytecode from ${bundle.sources.length} modules`);
}

async function checkNativeProjects(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  checkSyntax();

  const projectDirectory = generateNativeProjects();
  await checkAndroidProject(projectDirectory);
  checkIosProject(projectDirectory);
  checkAutolinking();
  console.log('Generated projects: manifest, backup rules, Xcode targets, entitlements and autolinking pass');

  const keyboardBundle = exportBundle('ios', 'keyboard-entry.ts');
  const appOnlySources = findAppOnlySources(keyboardBundle.sources);
  assert.deepEqual(appOnlySources, [], `The keyboard bundle contains ${appOnlySources.join(', ')}`);
  checkExtensionPods(keyboardBundle.sources);
  checkBundle('iOS keyboard', keyboardBundle, /en\.pack\.gz$/);
  checkBundle('iOS app', exportBundle('ios', 'index.ts'), /en\.pack\.gz$/);
  // Gradle decompresses and renames a .gz file under assets/, but copies one under res/raw/ unchanged.
  checkBundle('Android app and keyboard', exportBundle('android', 'index.ts'), /^raw.[a-z0-9_]+enpack\.gz$/);
}

checkNativeProjects().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
