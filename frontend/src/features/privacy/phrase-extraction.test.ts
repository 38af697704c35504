import { extractMessagePhrases, extractNameWords } from './phrase-extraction';

function createPack(language, text) {
  const words = text.split(' ');
  return { language, hasWord: (word) => words.includes(word.toLowerCase()) };
}

const PACKS = [
  createPack('en', "see you at brunch your code is i'm on the way ok street mail me"),
  createPack('es', 'nos vemos en la playa'),
];

const extractWords = (message) => extractMessagePhrases(message, PACKS).map(({ words }) => words);

test('a message is split into sentences, and only unknown words keep their capitals', () => {
  expect(extractWords('I’m on the way. SEE you at Zarmina brunch!')).toEqual([
    ["i'm", 'on', 'the', 'way'],
    ['see', 'you', 'at', 'Zarmina', 'brunch'],
  ]);
});

test('a message belongs to the active language that knows most of its words', () => {
  expect(extractMessagePhrases('Nos vemos en la playa, ok', PACKS)).toMatchObject([{ language: 'es' }]);
});

test.each([
  'Your code is 482913',
  'Your code is ۴۸۲۹۱۳',
  'Your code is XKCDQ',
  'See you at 12 Baker Street. Springfield is on the way',
  'Mail me at zarmina@example.org',
  'See you at https://example.org/brunch',
  'See you at example.org',
  'Auf Wiedersehen bis morgen',
  '',
])('nothing is learned from "%s"', (message) => {
  expect(extractWords(message)).toEqual([]);
});

test.each([
  ['Siobhán Ní Bhriain', ['Siobhán', 'Ní', 'Bhriain']],
  ['Mary-Jo O’Neil ❤️', ['Mary', 'Jo', "O'Neil"]],
  ['Dentist 2', ['Dentist']],
  ['+44 20 7946 0000', []],
  ['zarmina@example.org', []],
])('contact "%s" gives %j', (name, words) => {
  expect(extractNameWords(name)).toEqual(words);
});
