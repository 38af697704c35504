import type { Session } from '@keyloom/contracts/account';
import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import { QueryClient } from '@tanstack/react-query';

import { StoreRegistry } from '@/storage/stores/store-registry';
import { createTestAppServices } from '@/test-support/test-device';

import { createBackendConnection } from '../backend-connection';
import type { QueueHandler } from '../queue-handler';

export function createSession(userId: string, token = `token-of-${userId}`): Session {
  return {
    token,
    user: { id: userId, email: `${userId}@example.com`, displayName: userId, isModerator: false },
  };
}

export function createJsonResponse(status: number, body: unknown = {}, headers = {}): Response {
  return new Response(JSON.stringify(body), { status, headers });
}

/** Each call is a new launch of the app on `device`. */
export async function launchConnection(device: SimulatedDevice, queueHandlers: QueueHandler[] = []) {
  const services = createTestAppServices(device);
  const stores = await StoreRegistry.load(services.keyValueStorage);
  const openSignIn = jest.fn();
  const context = { services, stores, queryClient: new QueryClient() };
  const connection = createBackendConnection(context, queueHandlers, openSignIn);
  await connection.sessions.load();

  /** Acts as the Sign-in screen: saves `session` if there is one, then closes. */
  async function closeSignIn(session?: Session): Promise<void> {
    if (session) await connection.sessions.saveSession(session);
    connection.signInPrompt.resumeActions();
  }

  return { ...connection, services, stores, openSignIn, closeSignIn };
}
