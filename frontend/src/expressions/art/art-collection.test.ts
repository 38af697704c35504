import type { ArtKind } from './art-data';
import { ArtCollection } from './art-collection';

function listPieces(kind: ArtKind, emojiVersion = 12) {
  return new ArtCollection(emojiVersion).categories
    .flatMap(({ pieces }) => pieces)
    .filter((piece) => piece.kind === kind);
}

test('there are more than 1,000 distinct graphical characters', () => {
  expect(new Set(listPieces('symbol').map(({ text }) => text)).size).toBeGreaterThan(1000);
});

test('there are at least 60 pictures', () => {
  expect(listPieces('picture').length).toBeGreaterThanOrEqual(60);
});

test('every row of a picture has the same number of emoji', () => {
  const unevenPictures = listPieces('picture').filter(({ text, columnCount }) =>
    text.split('\n').some((row) => [...new Intl.Segmenter().segment(row)].length !== columnCount),
  );

  expect(unevenPictures).toEqual([]);
});

test('a picture with emoji that the device cannot draw is left out', () => {
  const labels = listPieces('picture', 11).map(({ label }) => label);

  expect([labels.includes('Big heart'), labels.includes('Watermelon')]).toEqual([true, false]);
});

test.each([
  ['shrug', '¯\\_(ツ)_/¯'],
  ['euro', '€'],
])('"%s" finds %s', (query, expectedText) => {
  expect(new ArtCollection(15).searchArt(query)[0].text).toBe(expectedText);
});
