import { createAppLink, type MarketTheme } from '@keyloom/contracts/market';

import { escapeHtml } from '../http/escape-html';
import { PREVIEW_HEIGHT, PREVIEW_WIDTH } from './images/render-preview';

const PAGE_STYLE = `
  * { box-sizing: border-box; margin: 0; }
  body { min-height: 100vh; display: grid; place-items: center; padding: 20px; background: #151b3b;
    color: #fff; font: 16px/1.5 system-ui, sans-serif; text-align: center; }
  main { width: 100%; max-width: 440px; display: grid; gap: 20px; }
  header { font: 700 24px Georgia, serif; }
  img { width: 100%; height: auto; border-radius: 20px; box-shadow: 0 0 0 1px #ffffff22, 0 24px 60px #0008; }
  h1 { font-size: 30px; line-height: 1.2; overflow-wrap: anywhere; }
  p { color: #b9c2e6; overflow-wrap: anywhere; }
  a { padding: 14px; border-radius: 16px; background: #c9f36a; color: #151b3b; font-weight: 700; text-decoration: none; }
`;

function renderPage(title: string, metadataHtml: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
${metadataHtml}
<style>${PAGE_STYLE}</style>
</head>
<body><main><header>Keyloom</header>${contentHtml}</main></body>
</html>`;
}

export function renderSharePage(theme: MarketTheme, publicUrl: string): string {
  const name = escapeHtml(theme.name);
  const byline = theme.creatorName
    ? `A keyboard theme by ${theme.creatorName}`
    : 'A keyboard theme shared with you';
  return renderPage(
    `${theme.name} · Keyloom`,
    `<meta property="og:title" content="${name}">
<meta property="og:description" content="${escapeHtml(byline)}">
<meta property="og:image" content="${escapeHtml(publicUrl + theme.previewUrl)}">
<meta name="twitter:card" content="summary_large_image">`,
    `<img src="..${theme.previewUrl}" width="${PREVIEW_WIDTH}" height="${PREVIEW_HEIGHT}" alt="A keyboard in the theme ${name}">
<div><h1 dir="auto">${name}</h1><p>${escapeHtml(byline)}</p></div>
<a href="${createAppLink(theme.remoteId)}">Open in Keyloom</a>
<p>Open this link on a phone with Keyloom to try, install or report the theme.</p>`,
  );
}

export function renderMissingThemePage(): string {
  return renderPage(
    'Theme not available · Keyloom',
    '',
    '<h1>This theme is no longer available</h1><p>Its link was turned off. Ask the sender for a new one.</p>',
  );
}
