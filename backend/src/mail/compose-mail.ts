import { escapeHtml } from '../http/escape-html';
import type { MailMessage } from './mailer';

/** All fields are plain text. */
interface MailContent {
  to: string;
  subject: string;
  introduction: string;
  highlight: string;
  highlightKind: 'code' | 'quotation';
  footnote: string;
}

const HIGHLIGHT_STYLES = {
  code: 'font-size:32px;font-weight:800;letter-spacing:8px;text-align:center',
  quotation: 'white-space:pre-wrap',
};

export function composeMail(content: MailContent): MailMessage {
  const { to, subject, introduction, highlight, highlightKind, footnote } = content;
  return {
    to,
    subject,
    text: [introduction, highlight, footnote].join('\n\n'),
    html: `<div style="max-width:480px;margin:auto;padding:24px;font:16px/1.5 sans-serif;color:#18233d">
<p style="font:700 24px Georgia,serif">Keyloom</p>
<p dir="auto">${escapeHtml(introduction)}</p>
<p dir="auto" style="padding:20px;border-radius:16px;background:#eef4ff;${HIGHLIGHT_STYLES[highlightKind]}">${escapeHtml(highlight)}</p>
<p dir="auto" style="font-size:14px;color:#5a6988">${escapeHtml(footnote)}</p>
</div>`,
  };
}
