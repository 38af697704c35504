import type { User } from '@keyloom/contracts/account';

import type { SessionStore } from './session-store';

/** Suspends actions that need an account while the Sign-in screen is open. */
export class SignInPrompt {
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
      if (this.resolvers.length === 1) this.openSignIn();
    });
  }

  /** Called when the Sign-in screen closes. */
  resumeActions(): void {
    const user = this.sessions.getSession()?.user ?? null;
    for (const resolve of this.resolvers.splice(0)) resolve(user);
  }
}
