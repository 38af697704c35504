import type { ApiClient, ApiRequest } from './api-client';
import { isUnauthorizedError } from './api-error';
import type { SessionStore } from './session-store';
import type { SignInPrompt } from './sign-in-prompt';

type Credentials = Pick<ApiRequest, 'token' | 'idempotencyKey'>;
type Interceptor = <Result>(send: (credentials: Credentials) => Promise<Result>) => Promise<Result>;

function interceptRequests(client: ApiClient, intercept: Interceptor): ApiClient {
  return {
    requestJson: (request) => intercept((credentials) => client.requestJson({ ...request, ...credentials })),
    requestBytes: (request) =>
      intercept((credentials) => client.requestBytes({ ...request, ...credentials })),
    sendRequest: (request) => intercept((credentials) => client.sendRequest({ ...request, ...credentials })),
  };
}

/** Adds the same `credentials` to every request. */
export function bindCredentials(client: ApiClient, credentials: Credentials): ApiClient {
  return interceptRequests(client, (send) => send(credentials));
}

/** Adds the current token. After a 401 it opens Sign-in, and repeats the request once the user has signed in. */
export function createSessionClient(
  client: ApiClient,
  sessions: SessionStore,
  prompt: SignInPrompt,
): ApiClient {
  return interceptRequests(client, async (send) => {
    const session = sessions.getSession();
    try {
      return await send({ token: session?.token });
    } catch (error) {
      if (!isUnauthorizedError(error)) throw error;
      await sessions.removeSession(session?.token);
      const user = await prompt.requireSignIn();
      const hasAccountChanged = session !== null && session.user.id !== user?.id;
      if (!user || hasAccountChanged) throw error;
      return send({ token: sessions.getSession()?.token });
    }
  });
}
