import { readSource } from './source-reader';

function createReader(names) {
  return {
    countTexts: async () => names.length,
    readTexts: jest.fn(async (_, offset, limit) => names.slice(offset, offset + limit)),
  };
}

const NAMES = Array.from({ length: 250 }, () => 'Zarmina Khattak');
const OPTIONS = { packs: [], onProgress: () => {}, isCancelled: () => false };

test('words and pairs are summed over all batches', async () => {
  const [changes] = (await readSource(createReader(NAMES), 'contacts', OPTIONS)).values();

  expect(changes.words).toContainEqual({ word: 'Zarmina', count: 250, lastUsed: 0, isAccepted: true });
  expect(changes.bigrams).toEqual([{ prev: 'zarmina', next: 'khattak', count: 250 }]);
});

test('progress is reported after each batch', async () => {
  const onProgress = jest.fn();

  await readSource(createReader(NAMES), 'contacts', { ...OPTIONS, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

test('nothing more is read after a cancellation', async () => {
  const reader = createReader(NAMES);

  await readSource(reader, 'contacts', {
    ...OPTIONS,
    isCancelled: () => reader.readTexts.mock.calls.length > 0,
  });

  expect(reader.readTexts).toHaveBeenCalledTimes(1);
});
