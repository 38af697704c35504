import type { Language } from '@keyloom/engine/languages';
import { openPack, type LanguagePack } from '@keyloom/engine/pack';
import { createPredictor, type Predictor } from '@keyloom/engine/prediction';
import { LearnedVocabulary } from '@keyloom/engine/vocabulary';

import type { KeyboardServices } from '@/services';
import type { KeyboardDatabase } from '@/storage/database/keyboard-database';
import { loadVocabulary } from '@/storage/database/vocabulary-loader';
import type { LanguageSelection } from '@/storage/models/language-selection';
import { readPackBytes, unpackPack } from '@/storage/pack-files';

type InstalledPacks = LanguageSelection['installedPacks'];

export type LanguageModel = {
  readonly languageCode: string;
  readonly pack: LanguagePack | null;
  /** The language has a pack, but its file is missing or fails validation. */
  readonly isPackDamaged: boolean;
  readonly vocabulary: LearnedVocabulary;
  readonly predictor: Predictor;
};

export type ModelRequest = {
  readonly language: Language;
  /** Languages whose valid words are not corrected away. */
  readonly secondaryLanguages: readonly Language[];
  readonly installedPacks: InstalledPacks;
  readonly database: KeyboardDatabase;
};

function getPackKey(code: string, installedPacks: InstalledPacks): string {
  const installedPack = installedPacks[code];
  return installedPack ? `${installedPack.fileName}@${installedPack.version}` : code;
}

async function tryOpenPack(
  code: string,
  readBytes: () => Promise<Uint8Array | null>,
): Promise<LanguagePack | null> {
  try {
    const bytes = await readBytes();
    return bytes && openPack(bytes);
  } catch (error) {
    console.warn(`The pack of language "${code}" failed to open`, error);
    return null;
  }
}

/** Builds language models. It holds only the packs and the vocabulary of the latest request. */
export class LanguageModelLoader {
  private readonly packs = new Map<string, LanguagePack>();
  /** The latest vocabulary that was loaded whole. */
  private cachedVocabulary: LearnedVocabulary | null = null;
  private latestModel: { packs: readonly LanguagePack[]; model: LanguageModel } | null = null;

  constructor(
    private readonly services: KeyboardServices,
    private readonly onDatabaseError: (error: unknown) => void,
  ) {}

  /**
   * Reports the model as soon as the language's own pack is open, and again with its learned words and the secondary
   * packs. A model keeps its identity while its packs and vocabulary are unchanged.
   */
  async loadModel(request: ModelRequest, onModel: (model: LanguageModel) => void): Promise<void> {
    const { language, secondaryLanguages, installedPacks } = request;
    const requiredKeys = [language, ...secondaryLanguages].map(({ code }) =>
      getPackKey(code, installedPacks),
    );
    for (const key of this.packs.keys()) {
      if (!requiredKeys.includes(key)) this.packs.delete(key);
    }
    await this.loadPack(language.code, installedPacks);
    if (this.cachedVocabulary?.language !== language.code) this.cachedVocabulary = null;
    const vocabulary = this.cachedVocabulary ?? new LearnedVocabulary(language.code);
    // Nothing is awaited between these two calls, so each typed word is either in the stored rows or in `vocabulary`.
    onModel(this.buildModel(request, vocabulary));
    if (!this.cachedVocabulary) await this.fillVocabulary(request.database, vocabulary);
    for (const { code } of secondaryLanguages) await this.loadPack(code, installedPacks);
    onModel(this.buildModel(request, vocabulary));
  }

  /** Makes the next load read the learned words again. */
  invalidateVocabulary(): void {
    this.cachedVocabulary = null;
  }

  release(): void {
    this.packs.clear();
    this.cachedVocabulary = null;
    this.latestModel = null;
  }

  private buildModel(request: ModelRequest, vocabulary: LearnedVocabulary): LanguageModel {
    const { language, installedPacks } = request;
    const packs = [...this.packs.values()];
    const latest = this.latestModel;
    const hasSamePacks =
      latest?.packs.length === packs.length && packs.every((pack) => latest.packs.includes(pack));
    if (hasSamePacks && latest.model.vocabulary === vocabulary) return latest.model;

    const pack = this.packs.get(getPackKey(language.code, installedPacks)) ?? null;
    const secondaryPacks = packs.filter((candidate) => candidate !== pack);
    const hasPackFile = language.code in installedPacks || language.code === this.services.bundledPack.code;
    const model = {
      languageCode: language.code,
      pack,
      isPackDamaged: hasPackFile && !pack,
      vocabulary,
      predictor: createPredictor({ pack, secondaryPacks, vocabulary }),
    };
    this.latestModel = { packs, model };
    return model;
  }

  private async loadPack(code: string, installedPacks: InstalledPacks): Promise<void> {
    const key = getPackKey(code, installedPacks);
    if (this.packs.has(key)) return;
    const { bundledPack } = this.services;
    let pack = await tryOpenPack(code, () => readPackBytes(this.services, code, installedPacks));
    // The copy inside the app replaces a damaged file of the bundled language.
    if (!pack && code === bundledPack.code) {
      pack = await tryOpenPack(code, async () => unpackPack(await bundledPack.readCompressedBytes()));
    }
    if (pack) this.packs.set(key, pack);
  }

  /** Without a readable database the pack still predicts, and the next load tries the database again. */
  private async fillVocabulary(database: KeyboardDatabase, vocabulary: LearnedVocabulary): Promise<void> {
    try {
      await loadVocabulary(database, vocabulary);
      this.cachedVocabulary = vocabulary;
    } catch (error) {
      this.onDatabaseError(error);
    }
    // A new identity makes the strip compute its suggestions again.
    this.latestModel &&= { ...this.latestModel, model: { ...this.latestModel.model } };
  }
}
