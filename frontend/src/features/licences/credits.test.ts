import { readFileSync } from 'node:fs';

import manifest from '@keyloom/language-packs/packs/manifest.generated.json';

import backendPackage from '../../../../backend/package.json';
import frontendPackage from '../../../package.json';
import { FONT_CREDITS, getLicenseUrl, listLanguageDataCredits } from './credits';

const FONT_PACKAGE_NAMES = Object.keys({
  ...frontendPackage.dependencies,
  ...backendPackage.dependencies,
}).filter((name) => name.startsWith('@expo-google-fonts/'));

test.each(FONT_PACKAGE_NAMES)('%s is credited to the holder that its licence names', (packageName) => {
  const font = FONT_CREDITS.find(({ name }) =>
    packageName.endsWith(`/${name.toLowerCase().replaceAll(' ', '-')}`),
  );

  expect(readFileSync(require.resolve(`${packageName}/LICENSE_FONT`), 'utf8')).toContain(font?.credit);
});

test("every licence of a pack's outside sources is listed for its language", () => {
  const listed = listLanguageDataCredits().flatMap(({ license, languageCodes }) =>
    [...languageCodes].map((code) => `${code} ${license}`),
  );

  const expected = manifest.packs.flatMap(({ code, sources }) =>
    sources.filter(({ version }) => version).map(({ license }) => `${code} ${license}`),
  );
  expect(new Set(listed)).toEqual(new Set(expected));
});

test.each([
  ['CC-BY-SA-4.0', 'https://spdx.org/licenses/CC-BY-SA-4.0.html'],
  ['SCOWL (permissive)', undefined],
])('licence "%s" links to %s', (license, url) => {
  expect(getLicenseUrl(license)).toBe(url);
});
