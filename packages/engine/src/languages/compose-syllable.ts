import type { SyllableRules } from './language';

type Syllable = { readonly onset: string; readonly vowels: string; readonly coda: string };

function parseSyllable(letters: string, rules: SyllableRules): Syllable | null {
  const match = rules.pattern.exec(letters.toLowerCase());
  return match && { onset: match[1], vowels: match[2], coda: match[3] };
}

function getToneIndex({ onset, vowels, coda }: Syllable, rules: SyllableRules): number {
  const preferredIndex = Math.max(...[...rules.toneVowels].map((vowel) => vowels.lastIndexOf(vowel)));
  const defaultIndex = Math.max(0, vowels.length - (coda ? 1 : 2));
  return onset.length + (preferredIndex >= 0 ? preferredIndex : defaultIndex);
}

/** Returns null when `letters` is not a syllable with a vowel. */
function addTone(letters: string, tone: string, rules: SyllableRules): string | null {
  const syllable = parseSyllable(letters, rules);
  if (!syllable?.vowels) return null;
  const end = getToneIndex(syllable, rules) + 1;
  return (letters.slice(0, end) + tone + letters.slice(end)).normalize('NFC');
}

function replaceKeepingCase(letters: string, start: number, replacement: string): string {
  return [...letters]
    .map((letter, index) => {
      const newLetter = replacement[index - start] ?? letter;
      return letter === letter.toLowerCase() ? newLetter : newLetter.toUpperCase();
    })
    .join('');
}

/** A modifier applies to the onset, or to vowels that only a semivowel follows. Returns -1 if it is absent. */
function findModifierIndex({ onset, vowels }: Syllable, target: string): number {
  if (onset === target) return 0;
  const index = vowels.indexOf(target);
  return index >= 0 && /^[iuy]?$/.test(vowels.slice(index + target.length)) ? onset.length + index : -1;
}

function applyModifier(letters: string, syllable: Syllable, key: string, rules: SyllableRules): string {
  for (const { plain, modified } of rules.modifiers.filter((rule) => rule.key === key.toLowerCase())) {
    const plainIndex = findModifierIndex(syllable, plain);
    if (plainIndex >= 0) return replaceKeepingCase(letters, plainIndex, modified);
    const modifiedIndex = findModifierIndex(syllable, modified);
    if (modifiedIndex >= 0) return replaceKeepingCase(letters, modifiedIndex, plain) + key;
  }
  const { plain, modified } = rules.vowelPair;
  const endsWithPair = syllable.vowels === plain && syllable.coda === '';
  return (endsWithPair ? replaceKeepingCase(letters, syllable.onset.length, modified) : letters) + key;
}

function splitTone(word: string, rules: SyllableRules): { letters: string; tone: string } {
  const decomposedWord = word.normalize('NFD');
  const tone = Object.values(rules.toneKeys).find((mark) => mark && decomposedWord.includes(mark)) ?? '';
  return { letters: decomposedWord.replace(tone, '').normalize('NFC'), tone };
}

export function isSyllable(word: string, rules: SyllableRules): boolean {
  return parseSyllable(splitTone(word, rules).letters, rules) !== null;
}

/** The word after `key` is pressed. A word that is not a syllable, such as a foreign name, only grows by `key`. */
export function composeSyllable(word: string, key: string, rules: SyllableRules): string {
  const { letters, tone } = splitTone(word, rules);
  const syllable = parseSyllable(letters, rules);
  if (!syllable || !/^[a-z]$/i.test(key)) return word + key;

  const keyTone: string | undefined = rules.toneKeys[key.toLowerCase()];
  if (keyTone === tone) return letters + key;
  if (keyTone !== undefined) return addTone(letters, keyTone, rules) ?? word + key;

  const newLetters = applyModifier(letters, syllable, key, rules);
  return tone ? (addTone(newLetters, tone, rules) ?? word + key) : newLetters;
}
