import type { Language, Script } from './language';
import { createTypingRules } from './typing-rules';

export const DEFAULT_LANGUAGE_CODE = 'en';

const RIGHT_TO_LEFT_SCRIPTS: readonly Script[] = ['Arabic', 'Hebrew'];
const CASED_SCRIPTS: readonly Script[] = ['Latin', 'Cyrillic', 'Greek'];

function defineLanguage(code: string, nativeName: string, englishName: string, script: Script): Language {
  const direction = RIGHT_TO_LEFT_SCRIPTS.includes(script) ? 'rtl' : 'ltr';
  const hasCase = CASED_SCRIPTS.includes(script);
  return { code, nativeName, englishName, script, direction, hasCase, rules: createTypingRules(code) };
}

export const LANGUAGES: readonly Language[] = [
  defineLanguage('af', 'Afrikaans', 'Afrikaans', 'Latin'),
  defineLanguage('ar', 'العربية', 'Arabic', 'Arabic'),
  defineLanguage('bg', 'Български', 'Bulgarian', 'Cyrillic'),
  defineLanguage('bn', 'বাংলা', 'Bengali', 'Bengali'),
  defineLanguage('bs', 'Bosanski', 'Bosnian', 'Latin'),
  defineLanguage('ca', 'Català', 'Catalan', 'Latin'),
  defineLanguage('cs', 'Čeština', 'Czech', 'Latin'),
  defineLanguage('cy', 'Cymraeg', 'Welsh', 'Latin'),
  defineLanguage('da', 'Dansk', 'Danish', 'Latin'),
  defineLanguage('de', 'Deutsch', 'German', 'Latin'),
  defineLanguage('el', 'Ελληνικά', 'Greek', 'Greek'),
  defineLanguage('en', 'English', 'English', 'Latin'),
  defineLanguage('eo', 'Esperanto', 'Esperanto', 'Latin'),
  defineLanguage('es', 'Español', 'Spanish', 'Latin'),
  defineLanguage('et', 'Eesti', 'Estonian', 'Latin'),
  defineLanguage('eu', 'Euskara', 'Basque', 'Latin'),
  defineLanguage('fa', 'فارسی', 'Persian', 'Arabic'),
  defineLanguage('fi', 'Suomi', 'Finnish', 'Latin'),
  defineLanguage('fil', 'Filipino', 'Filipino', 'Latin'),
  defineLanguage('fr', 'Français', 'French', 'Latin'),
  defineLanguage('gl', 'Galego', 'Galician', 'Latin'),
  defineLanguage('he', 'עברית', 'Hebrew', 'Hebrew'),
  defineLanguage('hi', 'हिन्दी', 'Hindi', 'Devanagari'),
  defineLanguage('hr', 'Hrvatski', 'Croatian', 'Latin'),
  defineLanguage('hu', 'Magyar', 'Hungarian', 'Latin'),
  defineLanguage('id', 'Bahasa Indonesia', 'Indonesian', 'Latin'),
  defineLanguage('is', 'Íslenska', 'Icelandic', 'Latin'),
  defineLanguage('it', 'Italiano', 'Italian', 'Latin'),
  defineLanguage('kk', 'Қазақша', 'Kazakh', 'Cyrillic'),
  defineLanguage('lt', 'Lietuvių', 'Lithuanian', 'Latin'),
  defineLanguage('lv', 'Latviešu', 'Latvian', 'Latin'),
  defineLanguage('mk', 'Македонски', 'Macedonian', 'Cyrillic'),
  defineLanguage('mn', 'Монгол', 'Mongolian', 'Cyrillic'),
  defineLanguage('ms', 'Bahasa Melayu', 'Malay', 'Latin'),
  defineLanguage('mt', 'Malti', 'Maltese', 'Latin'),
  defineLanguage('nb', 'Norsk bokmål', 'Norwegian Bokmål', 'Latin'),
  defineLanguage('ne', 'नेपाली', 'Nepali', 'Devanagari'),
  defineLanguage('nl', 'Nederlands', 'Dutch', 'Latin'),
  defineLanguage('oc', 'Occitan', 'Occitan', 'Latin'),
  defineLanguage('pa', 'ਪੰਜਾਬੀ', 'Punjabi', 'Gurmukhi'),
  defineLanguage('pl', 'Polski', 'Polish', 'Latin'),
  defineLanguage('ps', 'پښتو', 'Pashto', 'Arabic'),
  defineLanguage('pt', 'Português', 'Portuguese', 'Latin'),
  defineLanguage('ro', 'Română', 'Romanian', 'Latin'),
  defineLanguage('ru', 'Русский', 'Russian', 'Cyrillic'),
  defineLanguage('sk', 'Slovenčina', 'Slovak', 'Latin'),
  defineLanguage('sl', 'Slovenščina', 'Slovenian', 'Latin'),
  defineLanguage('sq', 'Shqip', 'Albanian', 'Latin'),
  defineLanguage('sr-Latn', 'Srpski', 'Serbian (Latin)', 'Latin'),
  defineLanguage('sv', 'Svenska', 'Swedish', 'Latin'),
  defineLanguage('sw', 'Kiswahili', 'Swahili', 'Latin'),
  defineLanguage('tr', 'Türkçe', 'Turkish', 'Latin'),
  defineLanguage('uk', 'Українська', 'Ukrainian', 'Cyrillic'),
  defineLanguage('ur', 'اردو', 'Urdu', 'Arabic'),
  defineLanguage('vi', 'Tiếng Việt', 'Vietnamese', 'Latin'),
];

export function findLanguage(code: string): Language | undefined {
  return LANGUAGES.find((language) => language.code === code);
}

export function getLanguage(code: string): Language {
  const language = findLanguage(code);
  if (!language) throw new RangeError(`code must be a supported language code, received "${code}"`);
  return language;
}
