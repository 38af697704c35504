import type {
  SignInCodeRepository,
  StoredSignInCode,
} from '@keyloom/backend/account/sign-in-code-repository';

import { deleteExpiredEntries } from '../delete-expired-entries';

export class InMemorySignInCodeRepository implements SignInCodeRepository {
  private readonly codes = new Map<string, StoredSignInCode>();

  async replaceCode(code: StoredSignInCode): Promise<void> {
    this.codes.set(code.email, code);
  }

  async recordAttempt(email: string): Promise<StoredSignInCode | undefined> {
    const code = this.codes.get(email);
    if (code) this.codes.set(email, { ...code, attemptCount: code.attemptCount + 1 });
    return this.codes.get(email);
  }

  async consumeCode(email: string, codeHash: string): Promise<boolean> {
    return this.codes.get(email)?.codeHash === codeHash && this.codes.delete(email);
  }

  async deleteExpiredCodes(now: Date): Promise<void> {
    deleteExpiredEntries(this.codes, now);
  }
}
