import type { AppDependencies } from './dependencies';
import { HOUR_MS } from './durations';
import type { App } from './http/route-context';

const CLEANUP_INTERVAL_MS = HOUR_MS;

export async function deleteExpiredRecords({ repositories, getCurrentTime }: AppDependencies): Promise<void> {
  const now = getCurrentTime();
  await repositories.accounts.deleteExpiredSessions(now);
  await repositories.signInCodes.deleteExpiredCodes(now);
  await repositories.rateLimits.deleteExpiredCounters(now);
}

/** Deletes expired records periodically until `app` closes. */
export function scheduleCleanup(app: App, dependencies: AppDependencies): void {
  const timer = setInterval(() => {
    deleteExpiredRecords(dependencies).catch((error: unknown) =>
      app.log.warn({ err: error }, 'deleting expired records failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}
