import type { Language } from './language';

/** Converts by the language's rules, whatever the device's locale. */
export function toUpperCase(text: string, language: Language): string {
  return [...text].map((letter) => language.rules.capitals[letter] ?? letter.toUpperCase()).join('');
}

/** Converts by the language's rules, whatever the device's locale. */
export function toLowerCase(text: string, language: Language): string {
  return Object.entries(language.rules.capitals)
    .reduce((result, [letter, capital]) => result.replaceAll(capital, letter), text)
    .toLowerCase();
}

export function capitalize(text: string, language: Language): string {
  return text.replace(/\p{L}/u, (letter) => toUpperCase(letter, language));
}
