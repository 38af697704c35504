import { computeStripLayout } from './strip-layout';

const SHORT_WORDS = ['piz', 'pizza', 'pizzas'];

function computeLayout(content = {}, stripWidth = 390) {
  return computeStripLayout({ words: SHORT_WORDS, emojiCount: 0, fontKey: 'off', ...content }, stripWidth, 1);
}

test.each([
  [0, ['fonts', 'search']],
  [1, ['search']],
  [2, []],
])('on a phone, %i emoji leave the keys %j', (emojiCount, toolIds) => {
  expect(computeLayout({ emojiCount })).toMatchObject({ emojiCount, toolIds });
});

test('a tablet has room for two emoji and three keys', () => {
  expect(computeLayout({ emojiCount: 2 }, 1024)).toMatchObject({
    emojiCount: 2,
    toolIds: ['clipboard', 'fonts', 'search'],
  });
});

test('the font key of a style that is on keeps its slot', () => {
  expect(computeLayout({ emojiCount: 2, fontKey: 'on' })).toMatchObject({
    emojiCount: 1,
    toolIds: ['fonts'],
  });
});

test('a field without font styles has no font key', () => {
  expect(computeLayout({ fontKey: 'unavailable' }).toolIds).toEqual(['clipboard', 'search']);
});

test('short words share the row equally at full size', () => {
  expect(computeLayout()).toMatchObject({ fontSize: 17, weights: [1, 1, 1] });
});

test('long words take the slots rather than being cut', () => {
  const words = ['recommendation', 'recommended', 'recommendations'];

  expect(computeLayout({ words, emojiCount: 2 })).toMatchObject({ emojiCount: 0, toolIds: [] });
});

test('a word of wide letters gets more room than one of as many narrow letters', () => {
  const { weights } = computeLayout({ words: ['illicit', 'a', 'mammoth'] }, 320);

  expect(weights[2]).toBeGreaterThan(weights[0] * 1.5);
});
