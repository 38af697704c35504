import type { Account, StoredSession } from './account-repository';
import type { StoredSignInCode } from './sign-in-code-repository';

export interface AccountTables {
  users: Account;
  sessions: StoredSession;
  signInCodes: StoredSignInCode;
}
