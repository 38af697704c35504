import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getExpressionId, isTextExpression, type Expression } from '@/expressions/expression';
import { createImageSource, type ImageSource } from '@/expressions/image-files';
import type { ExpressionLibrary } from '@/expressions/library/use-expression-library';

import { useKeyboardRuntime } from '../runtime/runtime-context';
import { sendImage } from './send-image';

/** Returns a function that sends or copies an image, explains any fallback, and resolves to its success. */
export function useSendImage(): (source: ImageSource) => Promise<boolean> {
  const { t } = useTranslation('expressions');
  const runtime = useKeyboardRuntime();
  return useCallback(
    async (source) => {
      runtime.playFeedback('standard');
      const outcome = await sendImage(runtime.services, source);
      if (outcome !== 'sent' && outcome !== 'cancelled') runtime.showToast({ text: t(`send.${outcome}`) });
      return outcome === 'sent' || outcome === 'linkCopied' || outcome === 'imageCopied';
    },
    [runtime, t],
  );
}

type ExpressionSender = {
  sendExpression: (expression: Expression) => Promise<void>;
  /** The id of the image that is being sent. Taps on other images are ignored meanwhile. */
  busyId: string | null;
};

export function useExpressionSender({ addRecent }: ExpressionLibrary): ExpressionSender {
  const runtime = useKeyboardRuntime();
  const sendImageSource = useSendImage();
  const [busyId, setBusyId] = useState<string | null>(null);
  const isBusyRef = useRef(false);

  const sendExpression = useCallback(
    async (expression: Expression) => {
      const { allowsHistory } = runtime.field.session.getState().policy;
      if (isTextExpression(expression)) {
        // A picture's rows line up only when the first one starts a line.
        const textBefore = runtime.services.textInputHost.getFocusedField()?.snapshot.text?.textBefore ?? '';
        const needsLineBreak = expression.text.includes('\n') && /.$/.test(textBefore);
        runtime.insertText(needsLineBreak ? `\n${expression.text}` : expression.text);
      } else {
        if (isBusyRef.current) return;
        isBusyRef.current = true;
        setBusyId(getExpressionId(expression));
        const isSent = await sendImageSource(createImageSource(runtime.services, expression));
        isBusyRef.current = false;
        setBusyId(null);
        if (!isSent) return;
      }
      if (allowsHistory) await addRecent(expression);
    },
    [runtime, sendImageSource, addRecent],
  );
  return { sendExpression, busyId };
}
