import {
  THEME_NAME_MAX_LENGTH,
  themeAppearanceSchema,
  type Theme,
  type ThemeAppearance,
} from '@keyloom/contracts/theme';

import type { PublishStatus } from './publishing/use-publishing';

/** A theme that the user did not make, or whose market listing would then differ, is edited as a copy. */
export function isEditableInPlace({ origin }: Theme, status: PublishStatus): boolean {
  return origin === 'own' && (status === 'local' || status === 'rejected');
}

/** Returns `name`, or else `name` with the lowest number that is not taken, within the length limit. */
export function createUniqueName(name: string, themes: readonly Pick<Theme, 'name'>[]): string {
  const takenNames = new Set(themes.map((theme) => theme.name));
  const stem = Array.from(name.replace(/ \d+$/, ''));
  let candidate = name;
  for (let number = 2; takenNames.has(candidate); number++) {
    const suffix = ` ${number}`;
    candidate =
      stem
        .slice(0, THEME_NAME_MAX_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
  }
  return candidate;
}

/** Returns an unpublished theme of the user's own. It shares the image file of `appearance`. */
export function createOwnTheme(appearance: ThemeAppearance, id: string, name: string): Theme {
  return { ...themeAppearanceSchema.parse(appearance), id, name, origin: 'own', publishState: 'local' };
}
