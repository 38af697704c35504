import { APP_RESOURCES } from './app-resources';
import { createI18n } from './create-i18n';
import { KEYBOARD_RESOURCES } from './keyboard-resources';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flatten(node, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** Ignores `count`, which a plural form such as Arabic's dual expresses without a number. */
function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))]
    .filter((placeholder) => !placeholder.startsWith('{{count'))
    .sort();
}

const ENGLISH_TEXTS = new Map(flatten(APP_RESOURCES.en));

describe.each(Object.keys(APP_RESOURCES))('%s', (language) => {
  const texts = flatten(APP_RESOURCES[language]);

  test("has every key, with the language's plural forms, and no other", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...ENGLISH_TEXTS.keys()].flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : key,
    );

    expect(new Set(texts.map(([key]) => key))).toEqual(new Set(expectedKeys));
  });

  test('has the placeholders of the English texts', () => {
    const mismatches = texts.filter(([key, text]) => {
      const englishText = ENGLISH_TEXTS.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      return text === '' || listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });

  test('is a language of the keyboard too', () => {
    expect(APP_RESOURCES[language]).toMatchObject(KEYBOARD_RESOURCES[language]);
  });
});

test('a phone whose languages are all unsupported gets English', () => {
  expect(createI18n(APP_RESOURCES, ['ja-JP']).language).toBe('en');
});

test.each(['ar', 'ps'])('%s formats numbers with Latin digits', (language) => {
  expect(createI18n(APP_RESOURCES, [language]).t('privacy:wordCount', { count: 48 })).toContain('48');
});
