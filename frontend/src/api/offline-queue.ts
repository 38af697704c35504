import type { PersistedStore } from '@/storage/stores/persisted-store';
import { TaskQueue } from '@/storage/task-queue';

import type { ApiClient } from './api-client';
import { ApiError, isRefusalError, isUnauthorizedError } from './api-error';
import type { QueueContext, QueueHandler } from './queue-handler';
import { addItem, assignItems, QUEUE_STORE, type QueueItem } from './queue-store';
import { computeRetryDelayMs } from './retry-delay';
import { bindCredentials } from './session-client';
import type { SessionStore } from './session-store';
import type { SignInPrompt } from './sign-in-prompt';

interface OfflineQueueOptions {
  client: ApiClient;
  sessions: SessionStore;
  signInPrompt: SignInPrompt;
  handlers: readonly QueueHandler[];
  context: QueueContext;
}

/**
 * Durable writes. An item is saved before its first attempt and removed after the server's response, so it is
 * sent at least once; its idempotency key makes the server apply it once.
 */
export class OfflineQueue {
  private readonly store: PersistedStore<QueueItem[]>;
  private readonly flushes = new TaskQueue();
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isStarted = false;
  private isSignInDeferred = false;

  constructor(private readonly options: OfflineQueueOptions) {
    this.store = options.context.stores.getStore(QUEUE_STORE);
  }

  /** Flushes now, when the network returns and when the session changes. Returns the stop function. */
  start(): () => void {
    const unsubscribeFromSession = this.options.sessions.state.subscribe(() => void this.flush());
    const unsubscribeFromNetwork = this.options.context.services.network.subscribe((isOnline) => {
      if (!isOnline) return;
      this.openDeferredSignIn();
      void this.flush();
    });
    this.isStarted = true;
    void this.flush();

    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
      unsubscribeFromSession();
      unsubscribeFromNetwork();
    };
  }

  /**
   * Asks for sign-in if needed, saves the item and starts sending it. While the server is unreachable, a
   * signed-out user's item is saved for the next account that signs in. Resolves to false when the user
   * declined to sign in or the item could not be saved.
   */
  async enqueue<Payload>(handler: QueueHandler<Payload>, payload: Payload): Promise<boolean> {
    const { sessions, signInPrompt, context } = this.options;
    if (context.services.network.isOnline()) {
      const user = await signInPrompt.requireSignIn();
      if (!user && !signInPrompt.isServerUnreachable) return false;
    }
    const userId = sessions.getSession()?.user.id ?? null;
    this.isSignInDeferred ||= userId === null;

    const item: QueueItem = {
      idempotencyKey: context.services.crypto.createUuid(),
      userId,
      type: handler.type,
      subject: handler.getSubject(payload),
      payload,
    };
    const isSaved = await this.store.update((items) => addItem(items, item));
    if (isSaved) void this.flush();
    return isSaved;
  }

  /** Removes every account's queued items for `subject`. A request in progress still completes. */
  cancel(handler: Pick<QueueHandler, 'type'>, subject: string): Promise<boolean> {
    return this.store.update((items) =>
      items.filter((item) => item.type !== handler.type || item.subject !== subject),
    );
  }

  /** Drops the items of a deleted account. */
  async dropUserItems(userId: string): Promise<void> {
    for (const item of this.store.getState().filter((candidate) => candidate.userId === userId)) {
      await this.dropItem(item, null);
    }
  }

  /** Attempts each of the signed-in account's items once. Never rejects. */
  flush(): Promise<void> {
    return this.flushes.run(async () => {
      clearTimeout(this.retryTimer);
      const userId = this.options.sessions.getSession()?.user.id;
      if (userId && this.hasUnassignedItems()) await this.store.update((items) => assignItems(items, userId));

      const errors: unknown[] = [];
      for (const item of this.store.getState()) {
        await this.sendItem(item).catch((error: unknown) => errors.push(error));
      }
      this.failureCount = errors.length === 0 ? 0 : this.failureCount + 1;
      if (errors.length > 0) this.scheduleRetry(errors);
    });
  }

  private hasUnassignedItems(): boolean {
    return this.store.getState().some((item) => item.userId === null);
  }

  /** Asks once. Afterwards the screens that show the items offer Sign-in. */
  private openDeferredSignIn(): void {
    if (this.isSignInDeferred && this.hasUnassignedItems()) void this.options.signInPrompt.requireSignIn();
    this.isSignInDeferred = false;
  }

  private async sendItem(item: QueueItem): Promise<void> {
    const { client, sessions, signInPrompt, context } = this.options;
    // The session and the queue can both change while an earlier item is being sent.
    const session = sessions.getSession();
    if (session?.user.id !== item.userId || !this.store.getState().includes(item)) return;

    const handler = this.getHandler(item);
    const api = bindCredentials(client, { token: session.token, idempotencyKey: item.idempotencyKey });
    try {
      await handler.send(handler.payloadSchema.parse(item.payload), api, context);
      await this.removeItem(item);
    } catch (error) {
      if (isRefusalError(error)) return this.dropItem(item, error);
      if (!isUnauthorizedError(error)) throw error;
      await sessions.removeSession(session.token);
      void signInPrompt.requireSignIn();
    }
  }

  private async dropItem(item: QueueItem, error: ApiError | null): Promise<void> {
    const handler = this.getHandler(item);
    await handler.handleDrop(handler.payloadSchema.parse(item.payload), error, this.options.context);
    await this.removeItem(item);
  }

  private async removeItem(item: QueueItem): Promise<void> {
    await this.store.update((items) => items.filter((other) => other !== item));
  }

  private getHandler(item: QueueItem): QueueHandler {
    const handler = this.options.handlers.find(({ type }) => type === item.type);
    if (!handler) throw new Error(`No queue handler is registered for type "${item.type}"`);
    return handler;
  }

  private scheduleRetry(errors: unknown[]): void {
    if (!this.isStarted) return;
    const retryAfterSeconds = Math.max(
      ...errors.map((error) => (error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0)),
    );
    const delayMs = computeRetryDelayMs(this.failureCount, retryAfterSeconds);
    this.retryTimer = setTimeout(() => void this.flush(), delayMs);
  }
}
