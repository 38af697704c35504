import type { User } from '@keyloom/contracts/account';

import { isUnreachableError } from './api-error';
import type { SessionStore } from './session-store';

/** Suspends actions that need an account while the Sign-in screen is open. */
export class SignInPrompt {
  /** Whether the latest request of the Sign-in screen failed to reach a working server. */
  isServerUnreachable = false;
  private resolvers: ((user: User | null) => void)[] = [];

  constructor(
    private readonly sessions: SessionStore,
    private readonly openSignIn: () => void,
  ) {}

  /** Resolves to the user, opening Sign-in first if needed. Resolves to null when it closes without a sign-in. */
  requireSignIn(): Promise<User | null> {
    const session = this.sessions.getSession();
    if (session) return Promise.resolve(session.user);
    return new Promise((resolve) => {
      this.resolvers.push(resolve);
      if (this.resolvers.length > 1) return;
      this.isServerUnreachable = false;
      this.openSignIn();
    });
  }

  /** Called after each request of the Sign-in screen. `error` is null after a success. */
  recordOutcome(error: unknown): void {
    this.isServerUnreachable = isUnreachableError(error);
  }

  /** Called when the Sign-in screen closes. */
  resumeActions(): void {
    const user = this.sessions.getSession()?.user ?? null;
    for (const resolve of this.resolvers.splice(0)) resolve(user);
  }
}
