import { type ReactNode, useCallback, useState } from 'react';

import { ConfirmPrompt, type ConfirmRequest } from './confirm-prompt';
import { Sheet, type SheetContent } from './sheet';

type PendingRequest = { request: ConfirmRequest; resolve: (isConfirmed: boolean) => void };

type Confirmation = {
  requestConfirmation: (request: ConfirmRequest) => Promise<boolean>;
  /** A screen renders this. */
  confirmationSheet: ReactNode;
  /** A sheet takes this as its `replacement`, instead of rendering `confirmationSheet`. */
  confirmationContent: SheetContent | null;
};

export function useConfirm(): Confirmation {
  const [pending, setPending] = useState<PendingRequest | null>(null);
  const requestConfirmation = useCallback(
    (request: ConfirmRequest) => new Promise<boolean>((resolve) => setPending({ request, resolve })),
    [],
  );

  function submitAnswer(isConfirmed: boolean): void {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  const confirmationContent = pending && {
    title: pending.request.title,
    onClose: () => submitAnswer(false),
    children: <ConfirmPrompt request={pending.request} onAnswer={submitAnswer} />,
  };
  const confirmationSheet = confirmationContent && <Sheet isVisible {...confirmationContent} />;
  return { requestConfirmation, confirmationSheet, confirmationContent };
}
