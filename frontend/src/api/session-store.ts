import { type Session, sessionSchema, type User } from '@keyloom/contracts/account';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SecureStorage } from '@/services/key-value-storage';
import { parseStoredJson } from '@/storage/stored-json';
import type { StorageProblem } from '@/storage/stores/persisted-store';

const SESSION_KEY = 'session';
const UNREADABLE_SESSION_KEY = 'session.unreadable';
const FORMAT_VERSION = 1;

const storedSessionSchema = z.object({ version: z.literal(FORMAT_VERSION), session: sessionSchema });

/** The current session, kept in secure storage. A storage failure is reported and does not undo the change. */
export class SessionStore {
  readonly state: StoreApi<Session | null> = createStore<Session | null>(() => null);

  constructor(
    private readonly storage: SecureStorage,
    private readonly reportProblem: (problem: StorageProblem) => void,
  ) {}

  async load(): Promise<void> {
    try {
      const json = await this.storage.read(SESSION_KEY);
      if (json !== null) this.state.setState(await this.parseOrQuarantine(json), true);
    } catch {
      this.reportProblem('unreadable');
    }
  }

  getSession(): Session | null {
    return this.state.getState();
  }

  async saveSession(session: Session): Promise<void> {
    this.state.setState(session, true);
    await this.storage
      .write(SESSION_KEY, JSON.stringify({ version: FORMAT_VERSION, session }))
      .catch(() => this.reportProblem('saveFailed'));
  }

  /** Does nothing when another account has signed in since `user` was requested. */
  async updateUser(user: User): Promise<void> {
    const session = this.getSession();
    if (session?.user.id === user.id) await this.saveSession({ ...session, user });
  }

  /** Does nothing when `token` has already been replaced by a newer session's. */
  async removeSession(token: string | undefined): Promise<void> {
    if (this.getSession()?.token !== token) return;
    this.state.setState(null, true);
    await this.storage.remove(SESSION_KEY).catch(() => this.reportProblem('saveFailed'));
  }

  private async parseOrQuarantine(json: string): Promise<Session> {
    try {
      return parseStoredJson(SESSION_KEY, json, storedSessionSchema).session;
    } catch (error) {
      await this.storage.write(UNREADABLE_SESSION_KEY, json);
      await this.storage.remove(SESSION_KEY);
      throw error;
    }
  }
}
