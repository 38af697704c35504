import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { APPLICATION_ID, FRONTEND_DIRECTORY } from './expo-command';

type Application = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: Record<string, string> }[];
};

const EXPECTED_PERMISSIONS = ['INTERNET', 'READ_CONTACTS', 'READ_SMS', 'VIBRATE'];
const KOTLIN_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'modules/input-method/android/src/main/java');

function assertClassExists(className: string): void {
  const filePath = path.join(KOTLIN_DIRECTORY, `${className.replaceAll('.', '/')}.kt`);
  assert.ok(existsSync(filePath), `The manifest names ${className}, but ${filePath} does not exist`);
}

function checkService(application: Application, sourceDirectory: string): void {
  const [service] = application.service ?? [];
  assertClassExists(service.$['android:name']);
  const attributes: Record<string, string | undefined> = service.$;
  assert.equal(attributes['android:permission'], 'android.permission.BIND_INPUT_METHOD');
  assert.equal(attributes['android:process'], ':ime');
  assert.equal(attributes['android:directBootAware'], undefined);
  assert.equal(service['intent-filter']?.[0].action?.[0].$['android:name'], 'android.view.InputMethod');

  const inputMethod = readFileSync(path.join(sourceDirectory, 'res/xml/input_method.xml'), 'utf8');
  assert.ok(inputMethod.includes(`android:settingsActivity="${APPLICATION_ID}.MainActivity"`));
}

function checkProvider(application: Application): void {
  const [provider] = application.provider ?? [];
  assertClassExists(provider.$['android:name']);
  assert.equal(provider.$['android:exported'], 'false');
  assert.equal(provider.$['android:grantUriPermissions'], 'true');
}

/** Since Android 12, a device-to-device transfer ignores `allowBackup` and follows the extraction rules. */
function checkBackupRules(application: Application): void {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src/main');
  const { Manifest, Scheme } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(path.join(sourceDirectory, 'AndroidManifest.xml'));
  const application = Manifest.getMainApplicationOrThrow(manifest);
  checkService(application, sourceDirectory);
  checkProvider(application);
  checkBackupRules(application);
  assert.ok(Scheme.hasScheme('keyloom', manifest), 'The manifest has no intent filter for keyloom://');

  const permissions = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);
}
