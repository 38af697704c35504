import type { Suggestion, SuggestionStrip } from '@keyloom/engine/session';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ToolId } from '../panels/use-tools';
import { isLearnedWord, selectCurrentModel, selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardRuntime, useKeyboardState, useSessionState } from '../runtime/runtime-context';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { ClipOffer, DamagedPackMessage, DeletionPreview, ForgetPrompt } from './strip-messages';
import { SuggestionRow } from './suggestion-row';
import { Toolbar, ToolButtons } from './toolbar';

const BUTTON_WIDTH = 44;
/** A strip this wide has room for some tools beside the suggestions. */
const WIDE_STRIP_WIDTH = 560;
const WIDE_STRIP_TOOL_IDS: readonly ToolId[] = ['search', 'fonts', 'clipboard'];
const NO_TOOL_IDS: readonly ToolId[] = [];

type StripContentProps = { width: number; isRightToLeft: boolean };

function StripContent({ width, isRightToLeft }: StripContentProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { session } = runtime.field;
  const strip = useSessionState(session, (state) => state.strip);
  const allowsSuggestions = useSessionState(session, (state) => state.policy.allowsSuggestions);
  const pendingDeletion = useKeyboardState((state) => state.pendingDeletion);
  const offeredClip = useKeyboardState((state) => state.offeredClip);
  const isPackDamaged = useKeyboardState((state) => selectCurrentModel(state)?.isPackDamaged);
  const [forgetRequest, setForgetRequest] = useState<{ suggestion: Suggestion; strip: SuggestionStrip }>();

  function requestForget(suggestion: Suggestion): void {
    runtime.playFeedback(null);
    if (isLearnedWord(runtime.store.getState(), suggestion.text)) setForgetRequest({ suggestion, strip });
    else runtime.showToast({ text: t('strip.notLearned', { word: suggestion.text }) });
  }

  if (pendingDeletion !== null) return <DeletionPreview text={pendingDeletion} />;
  // Typing changes the strip, which withdraws the question.
  if (forgetRequest?.strip === strip) {
    return <ForgetPrompt suggestion={forgetRequest.suggestion} onClose={() => setForgetRequest(undefined)} />;
  }
  if (offeredClip !== null) return <ClipOffer text={offeredClip} />;
  if (isPackDamaged && allowsSuggestions) return <DamagedPackMessage />;
  if (strip.words.length + strip.emoji.length === 0) return <Toolbar />;
  const toolIds = width >= WIDE_STRIP_WIDTH ? WIDE_STRIP_TOOL_IDS : NO_TOOL_IDS;
  return (
    <>
      <ToolButtons toolIds={toolIds} />
      <SuggestionRow
        strip={strip}
        width={width - toolIds.length * BUTTON_WIDTH}
        isRightToLeft={isRightToLeft}
        onForgetRequest={requestForget}
      />
    </>
  );
}

/** The row above the keys: the tools button, then suggestions, the toolbar or a message. */
export const Strip = memo(function Strip({ width, height }: { width: number; height: number }): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { session } = runtime.field;
  const isRightToLeft = useKeyboardState((state) => selectLanguage(state).direction === 'rtl');
  const isIncognitoOn = useKeyboardState((state) => state.preferences.incognito);
  const isIncognito = useSessionState(session, (state) => state.traits.isIncognito) || isIncognitoOn;
  const allowsFontStyle = useSessionState(session, (state) => state.policy.allowsFontStyle);
  const hasFontStyle = useKeyboardState((state) => state.preferences.fontStyle !== 'none') && allowsFontStyle;

  return (
    <View testID="strip" style={[styles.strip, { height }]}>
      <KeyboardIconButton
        icon={isIncognito ? 'incognito' : 'view-grid-outline'}
        variant={isIncognito ? 'accent' : 'key'}
        label={t(isIncognito ? 'tools.openIncognito' : 'tools.title')}
        onPress={() => runtime.openPanel('tools')}
        testID="tools-button"
      />
      <StripContent width={width - BUTTON_WIDTH * (hasFontStyle ? 2 : 1)} isRightToLeft={isRightToLeft} />
      {hasFontStyle && (
        <KeyboardIconButton
          icon="format-font"
          variant="accent"
          label={t('fonts.change')}
          onPress={() => runtime.openPanel('fonts')}
          testID="font-button"
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
});
