import type { Language } from '../languages';
import { createActionKey, FUNCTION_KEY_WIDTH, splitKeys } from './create-key';
import type { KeyRow } from './key';
import { createSymbolKeys, getDigitRow } from './symbol-keys';

type SymbolLayerName = 'symbols' | 'moreSymbols';

function getSymbols(layer: SymbolLayerName, language: Language): string[][] {
  const { currency, semicolon, questionMark } = language.rules;
  if (layer === 'symbols') {
    return [
      getDigitRow(language),
      splitKeys(`@ # ${currency} _ & - + ( ) /`),
      splitKeys(`* " ' : ${semicolon} ! ${questionMark}`),
    ];
  }
  const otherCurrencies = splitKeys('£ € ¥ $ ¢').filter((symbol) => symbol !== currency);
  return [
    splitKeys('~ ` | • √ π ÷ × § °'),
    [...otherCurrencies.slice(0, 3), ...splitKeys('^ = { } < > \\')],
    splitKeys('% © ® ™ ✓ [ ]'),
  ];
}

export function createSymbolRows(layer: SymbolLayerName, language: Language): KeyRow[] {
  const [top, middle, bottom] = getSymbols(layer, language).map((row) => createSymbolKeys(row, language));
  const layerKey =
    layer === 'symbols'
      ? createActionKey({ type: 'layer', layer: 'moreSymbols' }, FUNCTION_KEY_WIDTH, '=\\<')
      : createActionKey({ type: 'layer', layer: 'symbols' }, FUNCTION_KEY_WIDTH, '?123');
  const backspaceKey = createActionKey({ type: 'backspace' }, FUNCTION_KEY_WIDTH);
  return [top, middle, [layerKey, ...bottom, backspaceKey]].map((keys) => ({ kind: 'symbols', keys }));
}
