export interface StoredSignInCode {
  email: string;
  codeHash: string;
  salt: string;
  attemptCount: number;
  expiresAt: Date;
}

/** Holds at most one code per email. */
export interface SignInCodeRepository {
  replaceCode(code: StoredSignInCode): Promise<void>;
  /** Atomically increments `attemptCount`, and returns the updated code. */
  recordAttempt(email: string): Promise<StoredSignInCode | undefined>;
  /** Deletes the code. Of several concurrent calls, exactly one returns true. */
  consumeCode(email: string, codeHash: string): Promise<boolean>;
  deleteExpiredCodes(now: Date): Promise<void>;
}
