import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/shared/clamp';

import { WIDE_KEYBOARD_WIDTH } from '../keyboard-metrics';
import { KeyArea } from '../keys/key-area';
import { PanelHeader } from '../panels/panel-header';
import type { PanelProps } from '../panels/panel-props';
import { useKeyboardMetrics, useKeyboardRuntime } from '../runtime/runtime-context';
import type { KeyboardIconName } from '../ui/keyboard-icon';
import { QueryEditor } from './query-editor';
import { QueryField } from './query-field';

const MAX_RESULTS_HEIGHT = 64;
const MIN_RESULTS_HEIGHT = 44;
/** With shorter keys, the results move beside the field and leave the keys their usual height. */
const MIN_KEYS_HEIGHT = 160;
const PREFERRED_KEYS_HEIGHT = 184;

type QueryKeyboardProps = PanelProps & {
  initialQuery: string;
  placeholder: string;
  icon?: KeyboardIconName;
  enterAction?: 'search' | 'done';
  onChangeQuery: (query: string) => void;
  onSubmit: () => void;
  onBack: () => void;
  /** One row of live results, usually a horizontal list. `rowHeight` is between 40 and 64. */
  renderResults: (rowHeight: number) => ReactNode;
};

/** A query field, a row of results and the keyboard's own keys, together at the keyboard's usual height. */
export function QueryKeyboard({
  width,
  height,
  initialQuery,
  placeholder,
  icon,
  enterAction = 'search',
  onChangeQuery,
  onSubmit,
  onBack,
  renderResults,
}: QueryKeyboardProps): ReactElement {
  const runtime = useKeyboardRuntime();
  const { stripHeight } = useKeyboardMetrics();
  const [editor] = useState(() => new QueryEditor(runtime.store, enterAction, initialQuery));
  const [{ textBefore, textAfter }, setText] = useState(() => editor.getText());

  useEffect(() => editor.driver.connect(), [editor]);
  useLayoutEffect(() => {
    editor.setListener({
      onSubmit,
      onChange: (text) => {
        setText(text);
        onChangeQuery(text.textBefore + text.textAfter);
      },
    });
  }, [editor, onChangeQuery, onSubmit]);

  const availableHeight = height - stripHeight;
  const hasResultsRow = availableHeight - MIN_RESULTS_HEIGHT >= MIN_KEYS_HEIGHT;
  const resultsHeight = hasResultsRow
    ? clamp(availableHeight - PREFERRED_KEYS_HEIGHT, MIN_RESULTS_HEIGHT, MAX_RESULTS_HEIGHT)
    : 0;
  // On a narrow keyboard the placeholder needs the whole header.
  const hasInlineResults = !hasResultsRow && (width >= WIDE_KEYBOARD_WIDTH || textBefore + textAfter !== '');

  return (
    <View style={styles.container}>
      <PanelHeader onBack={onBack}>
        <QueryField
          query={textBefore + textAfter}
          cursorIndex={textBefore.length}
          placeholder={placeholder}
          icon={icon}
          onClear={() => editor.setQuery('')}
        />
        {hasInlineResults && <View style={styles.inlineResults}>{renderResults(stripHeight)}</View>}
      </PanelHeader>
      {hasResultsRow && <View style={{ height: resultsHeight }}>{renderResults(resultsHeight)}</View>}
      <KeyArea
        driver={editor.driver}
        width={width}
        height={availableHeight - resultsHeight}
        topInset={stripHeight + resultsHeight}
        allowsFifthRow={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inlineResults: { flex: 1.1, alignSelf: 'stretch', marginRight: -8 },
});
