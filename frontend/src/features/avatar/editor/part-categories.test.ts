import texts from '@/i18n/locales/en/avatar.json';

import { NO_PART } from '../artwork/avatar-parts';
import { PART_COLORS } from '../artwork/part-colors';
import { PART_OPTIONS } from '../artwork/part-options';
import { CATEGORY_IDS, PART_CATEGORIES } from './part-categories';

test.each(CATEGORY_IDS)('every option in %s has a name', (categoryId) => {
  const { part, options = PART_OPTIONS[part] } = PART_CATEGORIES[categoryId];

  expect(new Set(Object.keys(texts.options[categoryId]))).toEqual(
    new Set(options.filter((option) => option !== NO_PART)),
  );
});

test('every colour has a name', () => {
  expect(new Set(Object.keys(texts.colorNames))).toEqual(
    new Set(Object.values(PART_COLORS).flatMap(Object.keys)),
  );
});
