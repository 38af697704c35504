import type { Speech } from '@/services/speech';

/** Other tags under which speech engines list a language's voices. */
const VOICE_LANGUAGE_ALIASES: Readonly<Record<string, string>> = { iw: 'he', in: 'id', no: 'nb', fil: 'tl' };

function getPrimarySubtag(tag: string): string {
  return tag.toLowerCase().split(/[-_]/)[0];
}

function normalizeLanguage(tag: string): string {
  const subtag = getPrimarySubtag(tag);
  return VOICE_LANGUAGE_ALIASES[subtag] ?? subtag;
}

export class Narrator {
  private voiceLanguages: Promise<string[]> | null = null;

  constructor(private readonly speech: Speech) {}

  /** Resolves to false, and stays silent, when the system has no speech engine or no voice for the language. */
  async speakWord(word: string, languageCode: string, rate: number): Promise<boolean> {
    this.voiceLanguages ??= this.speech.listVoiceLanguages().catch(() => []);
    const voiceTag = (await this.voiceLanguages).find(
      (tag) => normalizeLanguage(tag) === normalizeLanguage(languageCode),
    );
    // The primary subtag leaves the choice of accent to the system.
    if (voiceTag) this.speech.speak(word, { language: getPrimarySubtag(voiceTag), rate });
    return voiceTag !== undefined;
  }

  /** Stops speaking and drops the list of voices, since the user may install one before the next word. */
  reset(): void {
    if (this.voiceLanguages) this.speech.stop();
    this.voiceLanguages = null;
  }
}
