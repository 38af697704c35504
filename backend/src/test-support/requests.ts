import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import type { App } from '../http/route-context';
import type { MailMessage } from '../mail/mailer';

export function requestCode(app: App, email: string): Promise<LightMyRequestResponse> {
  return app.inject({ method: 'POST', url: '/auth/code', payload: { email } });
}

export function verifyCode(app: App, email: string, code: string): Promise<LightMyRequestResponse> {
  return app.inject({ method: 'POST', url: '/auth/verify', payload: { email, code } });
}

export function getSignInCode(mail: Pick<MailMessage, 'text'>): string {
  return /\d{6}/.exec(mail.text)![0];
}

export function submitSupportRequest(app: App, options: InjectOptions = {}): Promise<LightMyRequestResponse> {
  const payload = { topic: 'typing', message: 'Swipe does not work.' };
  return app.inject({ method: 'POST', url: '/support', payload, ...options });
}

/** Every documented route. A parameter in `path` has the form `{name}`. */
export async function listRoutes(app: App): Promise<{ method: InjectOptions['method']; path: string }[]> {
  const { paths } = (await app.inject('/openapi.json')).json<{ paths: Record<string, object> }>();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => ({
      method: method.toUpperCase() as InjectOptions['method'],
      path,
    })),
  );
}
