export interface Account {
  id: string;
  email: string;
  displayName: string;
}

export interface StoredSession {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
}

export interface AccountRepository {
  /** Returns the account that has `candidate.email`, and stores `candidate` if there is none. */
  findOrCreateAccount(candidate: Account): Promise<Account>;
  hasAccount(userId: string): Promise<boolean>;
  updateDisplayName(userId: string, displayName: string): Promise<void>;
  /** Also deletes every record that belongs to the account. */
  deleteAccount(userId: string): Promise<void>;

  createSession(session: StoredSession): Promise<void>;
  findAccountBySession(tokenHash: string, now: Date): Promise<Account | undefined>;
  deleteSession(tokenHash: string): Promise<void>;
  deleteExpiredSessions(now: Date): Promise<void>;
}
