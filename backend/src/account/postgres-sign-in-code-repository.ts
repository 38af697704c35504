import type { Database } from '../database/database';
import type { SignInCodeRepository, StoredSignInCode } from './sign-in-code-repository';

export class PostgresSignInCodeRepository implements SignInCodeRepository {
  constructor(private readonly database: Database) {}

  async replaceCode(code: StoredSignInCode): Promise<void> {
    await this.database
      .insertInto('signInCodes')
      .values(code)
      .onConflict((conflict) => conflict.column('email').doUpdateSet(code))
      .execute();
  }

  recordAttempt(email: string): Promise<StoredSignInCode | undefined> {
    return this.database
      .updateTable('signInCodes')
      .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
      .where('email', '=', email)
      .returningAll()
      .executeTakeFirst();
  }

  async consumeCode(email: string, codeHash: string): Promise<boolean> {
    const result = await this.database
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .where('codeHash', '=', codeHash)
      .executeTakeFirstOrThrow();
    return result.numDeletedRows > 0;
  }

  async deleteExpiredCodes(now: Date): Promise<void> {
    await this.database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  }
}
