import { loadModule } from 'hunspell-asm';

export type SpellChecker = (word: string) => boolean;

function convertToUtf8(affixFile: Buffer, dictionaryFile: Buffer): Buffer[] {
  const encoding = /SET\s+(\S+)/.exec(affixFile.toString('latin1'))?.[1] ?? 'UTF-8';
  if (encoding === 'UTF-8') return [affixFile, dictionaryFile];

  const decoder = new TextDecoder(encoding);
  const affixText = decoder.decode(affixFile);
  // The default flag type is one byte, which non-ASCII flags exceed after the conversion.
  const header = /^FLAG\s/m.test(affixText) ? 'SET UTF-8' : 'SET UTF-8\nFLAG UTF-8';
  return [Buffer.from(affixText.replace(/^SET\s+\S+/m, header)), Buffer.from(decoder.decode(dictionaryFile))];
}

export async function createHunspellChecker(
  affixFile: Buffer,
  dictionaryFile: Buffer,
): Promise<SpellChecker> {
  const factory = await loadModule();
  const [affixPath, dictionaryPath] = convertToUtf8(affixFile, dictionaryFile).map((file) =>
    factory.mountBuffer(file),
  );
  return factory.create(affixPath, dictionaryPath).spell;
}
