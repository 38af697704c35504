import { defineDebianPackage, type SourcePackage } from './source-packages';

export type HunspellDictionary = { readonly source: SourcePackage; readonly fileName: string };

const LIBREOFFICE_VERSION = '1:7.5.0-1';

function defineDictionary(
  packageName: string,
  fileName: string,
  license: string,
  version = LIBREOFFICE_VERSION,
): HunspellDictionary {
  const credit = `The authors of the ${fileName} spelling dictionary`;
  return { source: defineDebianPackage(packageName, version, license, credit), fileName };
}

/**
 * Spelling dictionaries by language code. They only accept or reject words from other sources. Where a dictionary
 * offers several licences, the chosen one is listed. GPL-only and AGPL dictionaries are not used.
 */
export const HUNSPELL_DICTIONARIES: Readonly<Record<string, readonly HunspellDictionary[]>> = {
  af: [defineDictionary('hunspell-af', 'af_ZA', 'LGPL-2.1-or-later')],
  ar: [defineDictionary('hunspell-ar', 'ar', 'MPL-1.1', '3.2-1.2')],
  bs: [defineDictionary('hunspell-bs', 'bs_BA', 'MPL-1.1')],
  da: [defineDictionary('hunspell-da', 'da_DK', 'MPL-1.1')],
  el: [defineDictionary('hunspell-el', 'el_GR', 'MPL-1.1')],
  es: [defineDictionary('hunspell-es', 'es_ES', 'MPL-1.1')],
  et: [defineDictionary('myspell-et', 'et_EE', 'LGPL-2.1-or-later', '1:20030606-32')],
  fr: [defineDictionary('hunspell-fr-classical', 'fr', 'MPL-2.0', '1:7.0-1')],
  hr: [defineDictionary('hunspell-hr', 'hr_HR', 'SISSL')],
  hu: [defineDictionary('hunspell-hu', 'hu_HU', 'MPL-2.0')],
  id: [defineDictionary('hunspell-id', 'id_ID', 'LGPL-3.0')],
  is: [defineDictionary('hunspell-is', 'is_IS', 'CC-BY-SA-3.0')],
  kk: [defineDictionary('hunspell-kk', 'kk_KZ', 'MPL-1.1', '1.1-3')],
  lt: [defineDictionary('hunspell-lt', 'lt_LT', 'BSD-3-Clause')],
  lv: [defineDictionary('hunspell-lv', 'lv_LV', 'LGPL-2.1-or-later', '1.4.0-4')],
  mn: [defineDictionary('hunspell-mn', 'mn_MN', 'LPPL-1.3c')],
  ne: [defineDictionary('hunspell-ne', 'ne_NP', 'LGPL-2.1')],
  nl: [defineDictionary('hunspell-nl', 'nl', 'BSD-3-Clause', '2:2.20.19-2')],
  pl: [defineDictionary('hunspell-pl', 'pl_PL', 'Apache-2.0')],
  pt: [
    defineDictionary('hunspell-pt-br', 'pt_BR', 'LGPL-3.0'),
    defineDictionary('hunspell-pt-pt', 'pt_PT', 'MPL-1.1'),
  ],
  ro: [defineDictionary('hunspell-ro', 'ro_RO', 'MPL-1.1')],
  ru: [defineDictionary('hunspell-ru', 'ru_RU', 'BSD-4-Clause')],
  sk: [defineDictionary('hunspell-sk', 'sk_SK', 'MPL-1.1')],
  sl: [defineDictionary('hunspell-sl', 'sl_SI', 'LGPL')],
  'sr-Latn': [defineDictionary('hunspell-sr', 'sr_Latn_RS', 'MPL-1.1')],
  sv: [defineDictionary('hunspell-sv', 'sv_SE', 'LGPL-3.0')],
  sw: [defineDictionary('hunspell-sw', 'sw_TZ', 'LGPL-2.1-or-later')],
  tr: [defineDictionary('hunspell-tr', 'tr_TR', 'MPL-2.0')],
  uk: [defineDictionary('hunspell-uk', 'uk_UA', 'MPL-1.1')],
};
