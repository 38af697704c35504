import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from 'plist';

import { APPLICATION_ID } from './expo-command';

type ExtensionInfo = {
  NSExtension: { NSExtensionPointIdentifier: string; NSExtensionAttributes: Record<string, unknown> };
};

function readPlist<Content = Record<string, unknown>>(...pathSegments: string[]): Content {
  return parsePlist(readFileSync(path.join(...pathSegments), 'utf8')) as Content;
}

function getTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `The Xcode project has no target named ${name}`);
  return target;
}

function getSetting(
  target: PBXNativeTarget,
  name: Parameters<PBXNativeTarget['getDefaultBuildSetting']>[0],
): string {
  return String(target.getDefaultBuildSetting(name));
}

function getPhaseNames(target: PBXNativeTarget): string[] {
  return target.props.buildPhases.map((phase) => phase.getDisplayName());
}

function checkTargets(app: PBXNativeTarget, extension: PBXNativeTarget): void {
  assert.equal(extension.props.productType, 'com.apple.product-type.app-extension');
  // readKeyboardStatus in SystemModule.swift relies on this suffix.
  assert.equal(getSetting(extension, 'PRODUCT_BUNDLE_IDENTIFIER'), `${APPLICATION_ID}.keyboard`);
  for (const name of ['IPHONEOS_DEPLOYMENT_TARGET', 'MARKETING_VERSION', 'TARGETED_DEVICE_FAMILY'] as const) {
    assert.equal(getSetting(extension, name), getSetting(app, name), `The two targets differ in ${name}`);
  }
  assert.ok(getPhaseNames(app).includes('Embed Foundation Extensions'));
  assert.ok(getPhaseNames(extension).includes('Bundle React Native code and images'));
}

function checkPropertyLists(iosDirectory: string, app: PBXNativeTarget, extension: PBXNativeTarget): void {
  for (const target of [app, extension]) {
    const entitlements = readPlist(iosDirectory, getSetting(target, 'CODE_SIGN_ENTITLEMENTS'));
    assert.deepEqual(entitlements, { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] });
    const infoDirectory = path.dirname(getSetting(target, 'INFOPLIST_FILE'));
    assert.equal(readPlist(iosDirectory, infoDirectory, 'PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
  }

  const appKeys = Object.keys(readPlist(iosDirectory, getSetting(app, 'INFOPLIST_FILE')));
  assert.deepEqual(appKeys.filter((key) => key.endsWith('UsageDescription')).sort(), [
    'NSContactsUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);

  const { NSExtension } = readPlist<ExtensionInfo>(iosDirectory, getSetting(extension, 'INFOPLIST_FILE'));
  assert.equal(NSExtension.NSExtensionPointIdentifier, 'com.apple.keyboard-service');
  assert.equal(NSExtension.NSExtensionAttributes.RequestsOpenAccess, true);
  assert.equal(NSExtension.NSExtensionAttributes.IsASCIICapable, true);
}

export function checkIosProject(projectDirectory: string): void {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const project = XcodeProject.open(path.join(iosDirectory, 'Keyloom.xcodeproj/project.pbxproj'));
  const [app, extension] = [getTarget(project, 'Keyloom'), getTarget(project, 'keyboard')];
  checkTargets(app, extension);
  checkPropertyLists(iosDirectory, app, extension);

  const podfile = readFileSync(path.join(iosDirectory, 'Podfile'), 'utf8');
  assert.match(podfile, /'pods\.rb'/);
  assert.match(podfile, /\['APPLICATION_EXTENSION_API_ONLY'\] = 'NO'/);
  assert.match(
    readFileSync(path.join(iosDirectory, '.xcode.env'), 'utf8'),
    /ENTRY_FILE=.*keyboard-entry\.ts/,
  );
}
