import type { Suggestion, SuggestionStrip } from '@keyloom/engine/session';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectCurrentModel } from '../runtime/keyboard-state';
import {
  useKeyboardMetrics,
  useKeyboardRuntime,
  useKeyboardState,
  useSessionState,
} from '../runtime/runtime-context';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { EmojiSuggestion } from './emoji-suggestion';
import { computeStripLayout, type FontKeyState } from './strip-layout';
import { ClipOffer, DamagedPackMessage, DeletionPreview, RemovalPrompt } from './strip-messages';
import { SuggestionRow } from './suggestion-row';
import { Toolbar, ToolKey } from './toolbar';

type StripProps = { width: number; height: number };

function useFontKeyState(): FontKeyState {
  const { session } = useKeyboardRuntime().field;
  const allowsFontStyle = useSessionState(session, (state) => state.policy.allowsFontStyle);
  const hasFontStyle = useKeyboardState((state) => state.preferences.fontStyle !== 'none');
  if (!allowsFontStyle) return 'unavailable';
  return hasFontStyle ? 'on' : 'off';
}

function StripContent({ width }: Pick<StripProps, 'width'>): ReactElement {
  const runtime = useKeyboardRuntime();
  const { session } = runtime.field;
  const strip = useSessionState(session, (state) => state.strip);
  const allowsSuggestions = useSessionState(session, (state) => state.policy.allowsSuggestions);
  const pendingDeletion = useKeyboardState((state) => state.pendingDeletion);
  const offeredClip = useKeyboardState((state) => state.offeredClip);
  const isPackDamaged = useKeyboardState((state) => selectCurrentModel(state)?.isPackDamaged);
  const { scale } = useKeyboardMetrics();
  const fontKey = useFontKeyState();
  const [removalRequest, setRemovalRequest] = useState<{ suggestion: Suggestion; strip: SuggestionStrip }>();

  function requestRemoval(suggestion: Suggestion): void {
    runtime.playFeedback(null);
    setRemovalRequest({ suggestion, strip });
  }

  if (pendingDeletion !== null) return <DeletionPreview text={pendingDeletion} />;
  // Typing changes the strip, which withdraws the question.
  if (removalRequest?.strip === strip) {
    return (
      <RemovalPrompt suggestion={removalRequest.suggestion} onClose={() => setRemovalRequest(undefined)} />
    );
  }
  if (offeredClip !== null) return <ClipOffer text={offeredClip} />;
  if (isPackDamaged && allowsSuggestions) return <DamagedPackMessage />;
  if (strip.words.length + strip.emoji.length === 0) return <Toolbar fontKey={fontKey} />;

  const words = strip.words.map(({ text }) => text);
  const layout = computeStripLayout({ words, emojiCount: strip.emoji.length, fontKey }, width, scale);
  return (
    <>
      <SuggestionRow words={strip.words} layout={layout} onRemovalRequest={requestRemoval} />
      {strip.emoji.slice(0, layout.emojiCount).map(({ text }, index) => (
        <EmojiSuggestion key={index} emoji={text} />
      ))}
      {layout.toolIds.map((toolId) => (
        <ToolKey key={toolId} toolId={toolId} fontKey={fontKey} />
      ))}
    </>
  );
}

/** The row above the keys: the tools button, then suggestions and tool keys, the toolbar or a message. */
export const Strip = memo(function Strip({ width, height }: StripProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const isIncognitoOn = useKeyboardState((state) => state.preferences.incognito);
  const isIncognitoField = useSessionState(runtime.field.session, (state) => state.traits.isIncognito);
  const isIncognito = isIncognitoOn || isIncognitoField;

  return (
    <View testID="strip" style={[styles.strip, { height }]}>
      <KeyboardIconButton
        icon={isIncognito ? 'incognito' : 'view-grid-outline'}
        variant={isIncognito ? 'accent' : 'key'}
        label={t(isIncognito ? 'tools.openIncognito' : 'tools.title')}
        onPress={() => runtime.openPanel('tools')}
        testID="tools-button"
      />
      <StripContent width={width} />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
});
