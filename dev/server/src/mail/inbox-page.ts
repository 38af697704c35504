import { escapeHtml } from '@keyloom/backend/http/escape-html';

export interface CaughtMail {
  /** The envelope's recipients. */
  to: string[];
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

function renderMail(mail: CaughtMail): string {
  return `<article>
  <small>To ${escapeHtml(mail.to.join(', '))} at ${mail.receivedAt}</small>
  <h2>${escapeHtml(mail.subject)}</h2>
  <p dir="auto">${escapeHtml(mail.text.trim())}</p>
</article>`;
}

export function renderInboxPage(messages: CaughtMail[]): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<meta http-equiv="refresh" content="5">
<title>Keyloom development inbox</title>
<style>
  body { max-width: 640px; margin: auto; padding: 24px; font: 15px/1.5 sans-serif; color: #18233d; background: #eef4ff }
  article { margin-block: 12px; padding: 16px 20px; border: 1px solid #dde6fb; border-radius: 16px; background: #fff }
  h2 { margin: 4px 0 }
  p { white-space: pre-wrap }
  small { color: #5a6988 }
</style>
<h1>Development inbox</h1>
${messages.map(renderMail).join('\n') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}`;
}
