import { type ReactNode, useCallback, useState } from 'react';

import { type ConfirmRequest, ConfirmSheet } from './confirm-sheet';

type PendingRequest = { request: ConfirmRequest; resolve: (isConfirmed: boolean) => void };

type Confirmation = {
  requestConfirmation: (request: ConfirmRequest) => Promise<boolean>;
  /** Render this in the calling screen or sheet: iOS presents a modal only from the topmost one. */
  confirmationSheet: ReactNode;
};

export function useConfirm(): Confirmation {
  const [pending, setPending] = useState<PendingRequest | null>(null);
  const requestConfirmation = useCallback(
    (request: ConfirmRequest) => new Promise<boolean>((resolve) => setPending({ request, resolve })),
    [],
  );
  const confirmationSheet = pending && (
    <ConfirmSheet
      request={pending.request}
      onAnswer={(isConfirmed) => {
        setPending(null);
        pending.resolve(isConfirmed);
      }}
    />
  );
  return { requestConfirmation, confirmationSheet };
}
