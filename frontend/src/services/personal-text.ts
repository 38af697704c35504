export type PersonalTextSource = 'contacts' | 'sms';

export interface Permissions {
  isGranted(source: PersonalTextSource): Promise<boolean>;
  /** Shows the system prompt where the system allows it, and resolves to whether access is granted. */
  request(source: PersonalTextSource): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** Reads contact names and SMS bodies. The caller holds the source's permission. */
export interface PersonalTextReader {
  /** False for SMS on iOS, and in Android builds that omit the SMS permission. */
  isSupported(source: PersonalTextSource): boolean;
  countTexts(source: PersonalTextSource): Promise<number>;
  readTexts(source: PersonalTextSource, offset: number, limit: number): Promise<string[]>;
}
