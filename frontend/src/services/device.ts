export type DeviceInfo = {
  platform: 'android' | 'ios';
  /** The API level on Android, such as `35`; the release on iOS, such as `18.2`. */
  osVersion: string;
  appVersion: string;
  /** The user's preferred languages as BCP 47 tags, most preferred first. */
  locales: readonly string[];
};
