import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GIF_MIME_TYPE } from '@/animation/gif/gif-format';
import { writeTemporaryGif } from '@/animation/gif/temporary-gif';
import { useGifExport } from '@/animation/gif/use-gif-export';
import {
  MAX_MESSAGE_LENGTH,
  MESSAGE_EFFECT_IDS,
  type MessageEffectId,
} from '@/animation/message/message-effects';
import { useMessageAnimations } from '@/animation/message/use-message-animations';
import { limitText } from '@/animation/scene/text-limit';

import { useSendImage } from '../expressions/use-expression-sender';
import { PanelHeader } from '../panels/panel-header';
import { FullAccessMessage } from '../panels/panel-message';
import type { PanelProps } from '../panels/panel-props';
import { useKeyboardRuntime, useKeyboardState } from '../runtime/runtime-context';
import { QueryKeyboard } from '../search/query-keyboard';
import { EffectList } from './effect-list';
import { PreviewView } from './preview-view';
import { RenderingView } from './rendering-view';

/** Types a message with the keyboard's own keys, previews its effect and sends it as a GIF. */
export function MessageComposer({ onClose, ...size }: PanelProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('animation');
  const runtime = useKeyboardRuntime();
  const hasFullAccess = useKeyboardState((state) => state.environment.hasFullAccess);
  const sendImage = useSendImage();
  const [input, setInput] = useState('');
  const [isEditing, setIsEditing] = useState(true);
  const [effectId, setEffectId] = useState(MESSAGE_EFFECT_IDS[0]);
  const message = limitText(input, MAX_MESSAGE_LENGTH);
  const animations = useMessageAnimations(message.text);
  const { captureRequest, progress, failure, exportGif, cancelExport } = useGifExport(animations[effectId]);

  useEffect(() => {
    if (failure) runtime.showToast({ text: t(`failures.${failure}`) });
  }, [failure, runtime, t]);

  /** Says why when `text` cannot be sent. */
  function validateMessage(text: string): boolean {
    const { length, isTooLong } = limitText(text, MAX_MESSAGE_LENGTH);
    if (length === 0) runtime.showToast({ text: t('emptyMessage') });
    if (isTooLong) runtime.showToast({ text: t('tooLong', { limit: MAX_MESSAGE_LENGTH }) });
    return length > 0 && !isTooLong;
  }

  function openPreview(selectedId: MessageEffectId): void {
    setEffectId(selectedId);
    if (validateMessage(input)) setIsEditing(false);
  }

  function addEmoji(emoji: string): void {
    const text = `${message.text} ${emoji}`;
    if (validateMessage(text)) setInput(text);
  }

  async function sendGif(gifBytes: Uint8Array): Promise<void> {
    const uri = await writeTemporaryGif(runtime.services.cacheFiles, gifBytes);
    const file = { uri, mimeType: GIF_MIME_TYPE, description: message.text };
    if (await sendImage({ mimeType: GIF_MIME_TYPE, getFile: async () => file })) onClose();
  }

  if (!hasFullAccess) {
    return (
      <>
        <PanelHeader onBack={onClose}>{null}</PanelHeader>
        <FullAccessMessage reason={t('fullAccessReason')} />
      </>
    );
  }
  if (captureRequest)
    return <RenderingView request={captureRequest} progress={progress} onCancel={cancelExport} />;
  if (!isEditing) {
    return (
      <PreviewView
        {...size}
        animations={animations}
        effectId={effectId}
        onSelectEffect={setEffectId}
        onAddEmoji={addEmoji}
        onEdit={() => setIsEditing(true)}
        onSend={() => void exportGif(sendGif)}
      />
    );
  }
  return (
    <QueryKeyboard
      {...size}
      initialQuery={input}
      placeholder={t('placeholder')}
      icon="creation"
      enterAction="done"
      onChangeQuery={setInput}
      onSubmit={() => openPreview(effectId)}
      onBack={onClose}
      renderResults={(rowHeight) => (
        <EffectList
          animations={animations}
          selectedId={effectId}
          tileSize={rowHeight}
          onSelect={openPreview}
        />
      )}
    />
  );
}
