import { type LanguageSelection, MAX_ACTIVE_LANGUAGES } from '@/storage/models/language-selection';

export function isPackReady(
  { installedPacks }: LanguageSelection,
  code: string,
  bundledCode: string,
): boolean {
  return code === bundledCode || code in installedPacks;
}

export function canEnableAnother({ activeLanguages }: LanguageSelection): boolean {
  return activeLanguages.length < MAX_ACTIVE_LANGUAGES;
}

/** Changes nothing when the pack is not ready or the limit is reached. */
export function enableLanguage(
  selection: LanguageSelection,
  code: string,
  bundledCode: string,
): LanguageSelection {
  const isAllowed = isPackReady(selection, code, bundledCode) && canEnableAnother(selection);
  if (!isAllowed || selection.activeLanguages.includes(code)) return selection;
  return { ...selection, activeLanguages: [...selection.activeLanguages, code] };
}

/** The keyboard always has a language: the bundled one replaces the last. */
export function disableLanguage(
  selection: LanguageSelection,
  code: string,
  bundledCode: string,
): LanguageSelection {
  const activeLanguages = selection.activeLanguages.filter((activeCode) => activeCode !== code);
  return { ...selection, activeLanguages: activeLanguages.length > 0 ? activeLanguages : [bundledCode] };
}

export function moveLanguage(
  selection: LanguageSelection,
  code: string,
  targetIndex: number,
): LanguageSelection {
  const activeLanguages = selection.activeLanguages.filter((activeCode) => activeCode !== code);
  activeLanguages.splice(Math.max(0, targetIndex), 0, code);
  return { ...selection, activeLanguages };
}
