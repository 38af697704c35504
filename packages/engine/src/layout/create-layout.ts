import { DEFAULT_LANGUAGE_CODE, getLanguage, type Language } from '../languages';
import { createBottomRow } from './bottom-row';
import { createTextOption } from './create-key';
import { STANDARD_LAYOUT, type CustomLayout } from './custom-layout';
import type { FieldType, Key, KeyRow, LayerName, Layout, LongPressKey } from './key';
import { createKeypadRows } from './keypad-rows';
import { createLetterRows } from './letter-rows';
import { createSymbolRows } from './symbol-rows';

export type LayoutOptions = {
  readonly language?: Language;
  readonly layer?: LayerName;
  readonly fieldType?: FieldType;
  /** Without a globe key, a comma key takes its position. */
  readonly hasGlobeKey?: boolean;
  /** A wide keyboard has room for a comma key as well as the globe key. */
  readonly isWide?: boolean;
  /** The visible page of `createFifthRowPages`. Keypad layers ignore it. */
  readonly fifthRow?: KeyRow;
  readonly customLayout?: CustomLayout;
  readonly longPressKeys?: readonly LongPressKey[];
};

function addLongPressKeys(key: Key, longPressKeys: readonly LongPressKey[]): Key {
  const options = longPressKeys.filter(({ keyId }) => keyId === key.id).map(createTextOption);
  if (options.length === 0) return key;
  return { ...key, alternates: [...options, ...key.alternates], hint: options[0].label };
}

/** Dvorak has a comma and a period among its letters, which the bottom row repeats. */
function makeKeyIdsUnique(row: KeyRow, otherRows: readonly KeyRow[]): KeyRow {
  const usedIds = new Set(otherRows.flatMap(({ keys }) => keys.map((key) => key.id)));
  return {
    ...row,
    keys: row.keys.map((key) => (usedIds.has(key.id) ? { ...key, id: `bottom-${key.id}` } : key)),
  };
}

/** Without options, returns the English letters of a text field. */
export function createLayout({
  language = getLanguage(DEFAULT_LANGUAGE_CODE),
  layer = 'letters',
  fieldType = 'text',
  hasGlobeKey = true,
  isWide = false,
  fifthRow,
  customLayout = STANDARD_LAYOUT,
  longPressKeys = [],
}: LayoutOptions = {}): Layout {
  if (layer === 'number' || layer === 'phone' || layer === 'date')
    return { layer, rows: createKeypadRows(layer) };

  const mainRows =
    layer === 'letters'
      ? createLetterRows(language, customLayout, !fifthRow)
      : createSymbolRows(layer, language);
  const bottomRow = makeKeyIdsUnique(
    createBottomRow({ language, layer, fieldType, hasGlobeKey, isWide }),
    mainRows,
  );
  const rows = [...mainRows, bottomRow].map((row) => ({
    ...row,
    keys: row.keys.map((key) => addLongPressKeys(key, longPressKeys)),
  }));
  return { layer, rows: fifthRow ? [fifthRow, ...rows] : rows };
}
