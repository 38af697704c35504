import type { ExpoConfig } from 'expo/config';

import permissionPrompts from './permission-prompts.json';

const BRAND_COLOR = '#151b3b';
const INTERFACE_LOCALES = ['en', 'ar', 'es', 'fr', 'ru', 'ps'];

/** Libraries and the project template declare these. The system's pickers need none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function assertReleaseApiUrl(apiUrl: string | undefined): void {
  if (apiUrl?.startsWith('https://')) return;
  throw new Error(
    `A release build needs EXPO_PUBLIC_API_URL to be the backend's https:// address, received ${apiUrl ?? 'nothing'}`,
  );
}

function readBooleanSetting(name: string, value: string): boolean {
  if (value === 'true' || value === 'false') return value === 'true';
  throw new Error(`${name} must be "true" or "false", received "${value}"`);
}

/** The address under which the app opens theme links, or null. Phones verify only https:// domains. */
function getThemeLinkUrl(): URL | null {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isEnabled = readBooleanSetting('KEYLOOM_APP_LINKS', process.env.KEYLOOM_APP_LINKS ?? 'false');
  return isEnabled && apiUrl?.startsWith('https://') ? new URL(`${apiUrl.replace(/\/+$/, '')}/s/`) : null;
}

/** docs/native-hosts.md describes the environment variables. */
export default function createConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const applicationId = process.env.KEYLOOM_APPLICATION_ID ?? 'app.keyloom.mobile';
  const readsSms = readBooleanSetting('KEYLOOM_READ_SMS', process.env.KEYLOOM_READ_SMS ?? 'true');
  const smsPermissions = readsSms ? ['android.permission.READ_SMS'] : [];
  const linkUrl = getThemeLinkUrl();

  return {
    name: 'Keyloom',
    slug: 'keyloom',
    scheme: 'keyloom',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: permissionPrompts,
    android: {
      package: applicationId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      permissions: ['android.permission.READ_CONTACTS', ...smsPermissions],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      ...(linkUrl && {
        intentFilters: [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkUrl.hostname, pathPrefix: linkUrl.pathname },
          },
        ],
      }),
    },
    ios: {
      bundleIdentifier: applicationId,
      appleTeamId: process.env.KEYLOOM_APPLE_TEAM_ID,
      ...(linkUrl && { associatedDomains: [`applinks:${linkUrl.hostname}`] }),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [`group.${applicationId}`] },
      infoPlist: { ...permissionPrompts.en.ios },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
            NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
          },
        ],
        NSPrivacyCollectedDataTypes: [
          'EmailAddress',
          'Name',
          'CustomerSupport',
          'PhotosorVideos',
          'OtherUserContent',
        ].map((dataType) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
      },
    },
    plugins: [
      './modules/input-method/plugin/with-input-method.ts',
      '@bacons/apple-targets',
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
      ['expo-localization', { supportsRTL: true, supportedLocales: INTERFACE_LOCALES }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
    ],
  };
}
