export interface Speech {
  /** `language` is a BCP 47 tag; `rate` runs from 0.5 to 2. */
  speak(text: string, options: { language: string; rate: number }): void;
  stop(): void;
  /** The BCP 47 tags of the installed voices. */
  listVoiceLanguages(): Promise<string[]>;
}
