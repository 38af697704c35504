import { createMessageParser, extractNameWords } from './phrase-extraction';

function createPack(language, text) {
  const words = text.split(' ');
  return { language, hasWord: (word) => words.includes(word.toLowerCase()) };
}

const PACKS = [
  createPack('en', "see you at brunch your code is i'm on the way ok baker street mail me"),
  createPack('es', 'nos vemos en la playa calle mayor'),
];

const parseMessage = createMessageParser(PACKS);
const extractWords = (message) => parseMessage(message).map(({ words }) => words);

test('a message is split into sentences, and only unknown words keep their capitals', () => {
  expect(extractWords('I’m on the way. SEE you at Zarmina brunch!')).toEqual([
    ["i'm", 'on', 'the', 'way'],
    ['see', 'you', 'at', 'Zarmina', 'brunch'],
  ]);
});

test('a message belongs to the active language that knows most of its words', () => {
  expect(parseMessage('Nos vemos en la playa, ok')).toMatchObject([{ language: 'es' }]);
});

test.each([
  ['See you at 5', ['see you']],
  ["I'm on the way. See you at 5:30, ok", ["i'm on the way", 'see you']],
  ['Your code is ۴۸۲۹۱۳', ['your code']],
  ['See you at 12 Baker Street. The way is ok', ['see you']],
  ['See you on Baker Street at 5', ['see you on']],
  ['nos vemos en la calle mayor 5', ['nos vemos en la calle']],
  ['your code is hunter at the 2', ['your code is']],
  ['Mail me at zarmina@example.org', ['mail me']],
  ['See you at https://example.org/brunch', ['see you']],
  ['See you at example.org', ['see you']],
])('"%s" teaches only the ordinary words before its private detail', (message, sentences) => {
  expect(extractWords(message).map((words) => words.join(' '))).toEqual(sentences);
});

test.each(['Your code is XKCDQ', '482913 is your code', 'Auf Wiedersehen bis morgen', ''])(
  'nothing is learned from "%s"',
  (message) => {
    expect(extractWords(message)).toEqual([]);
  },
);

test.each([
  ['Siobhán Ní Bhriain', ['Siobhán', 'Ní', 'Bhriain']],
  ['Mary-Jo O’Neil ❤️', ['Mary', 'Jo', "O'Neil"]],
  ['Dentist 2', ['Dentist']],
  ['+44 20 7946 0000', []],
  ['zarmina@example.org', []],
])('contact "%s" gives %j', (name, words) => {
  expect(extractNameWords(name)).toEqual(words);
});
