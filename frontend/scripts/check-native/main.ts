import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';

import { checkAndroidProject } from './android-project';
import { checkAutolinking, checkExtensionPods } from './autolinking';
import { type Bundle, exportBundle, exportKeyboardBundle, findAppOnlySources } from './bundles';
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
  console.log(`${label}: ${(bundle.sizeBytes / 1e6).toFixed(2)} MB of bytecode`);
}

async function checkNativeProjects(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  checkSyntax();

  const projectDirectory = generateNativeProjects();
  await checkAndroidProject(projectDirectory);
  checkIosProject(projectDirectory);
  checkAutolinking();
  console.log('Generated projects: manifest, backup rules, Xcode targets, entitlements and autolinking pass');

  const keyboardBundle = exportKeyboardBundle();
  const appOnlySources = findAppOnlySources(keyboardBundle.sources);
  assert.deepEqual(appOnlySources, [], `The keyboard bundle contains ${appOnlySources.join(', ')}`);
  checkExtensionPods(keyboardBundle.sources);
  checkBundle('iOS keyboard', keyboardBundle, /en\.pack\.gz$/);
  checkBundle('iOS app', exportBundle('ios', 'index.ts'), /en\.pack\.gz$/);

  const androidBundle = exportBundle('android', 'index.ts');
  // Gradle decompresses and renames a .gz file under assets/, but copies one under res/raw/ unchanged.
  checkBundle('Android app and keyboard', androidBundle, /^raw.[a-z0-9_]+enpack\.gz$/);
}

checkNativeProjects().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
