import { openPack } from '@keyloom/engine/pack';
import { expect, test } from 'vitest';
import { readCompressedPack, readPackBytes, readPackManifest } from '../catalog';
import { createInputs } from '../test-support/create-inputs';
import { createTemporaryDirectory } from '../test-support/temporary-directory';
import { buildPackContent } from './build-pack-content';
import { writePack } from './write-pack';

function buildPack(operatorText: string, outputDirectory: string, languageCode = 'en') {
  return writePack(buildPackContent(createInputs({ operatorText }, languageCode)), outputDirectory);
}

test("a written pack has the words of the operator's text", () => {
  const outputDirectory = createTemporaryDirectory();

  buildPack('See you soon.', outputDirectory);

  expect(openPack(readPackBytes('en', outputDirectory)).hasWord('soon')).toBe(true);
});

test('rebuilding from the same inputs gives the same bytes', () => {
  const outputDirectory = createTemporaryDirectory();
  buildPack('See you soon.', outputDirectory);
  const firstFile = readCompressedPack('en', outputDirectory);

  buildPack('See you soon.', outputDirectory);

  expect(readCompressedPack('en', outputDirectory)).toEqual(firstFile);
});

test('a changed pack gets the next version', () => {
  const outputDirectory = createTemporaryDirectory();
  buildPack('See you soon.', outputDirectory);

  expect(buildPack('See you later.', outputDirectory).version).toBe(2);
});

test('the manifest keeps the other packs, in the order of their codes', () => {
  const outputDirectory = createTemporaryDirectory();

  buildPack('Hasta luego.', outputDirectory, 'es');
  buildPack('See you soon.', outputDirectory);

  expect(readPackManifest(outputDirectory).map(({ code }) => code)).toEqual(['en', 'es']);
});
