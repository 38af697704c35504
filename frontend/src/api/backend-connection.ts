import { type ApiClient, createApiClient } from './api-client';
import { OfflineQueue } from './offline-queue';
import type { QueueContext, QueueHandler } from './queue-handler';
import { createSessionClient } from './session-client';
import { SessionStore } from './session-store';
import { SignInPrompt } from './sign-in-prompt';

/** Everything with which the app, as opposed to the keyboard, talks to the backend. */
export interface BackendConnection {
  /** Sends the session's token, and opens Sign-in after a 401. */
  api: ApiClient;
  /** Sends only the token that a request names. */
  anonymousApi: ApiClient;
  sessions: SessionStore;
  signInPrompt: SignInPrompt;
  queue: OfflineQueue;
}

export function createBackendConnection(
  context: QueueContext,
  queueHandlers: readonly QueueHandler[],
  openSignIn: () => void,
): BackendConnection {
  const { services, stores } = context;
  const client = createApiClient(services);
  const sessions = new SessionStore(services.secureStorage, (problem) => stores.reportProblem(problem));
  const signInPrompt = new SignInPrompt(sessions, openSignIn);
  return {
    api: createSessionClient(client, sessions, signInPrompt),
    anonymousApi: client,
    sessions,
    signInPrompt,
    queue: new OfflineQueue({ client, sessions, signInPrompt, handlers: queueHandlers, context }),
  };
}
