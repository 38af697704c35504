import { createAppLink, type MarketTheme } from '@keyloom/contracts/market';

import { escapeHtml } from '../http/escape-html';
import { PREVIEW_HEIGHT, PREVIEW_WIDTH } from './images/render-preview';
import type { SharePageTexts } from './share-page-texts';

const PAGE_STYLE = `
  * { box-sizing: border-box; margin: 0; }
  body { min-height: 100vh; display: grid; place-items: center; padding: 20px; background: #151b3b;
    color: #fff; font: 16px/1.5 system-ui, sans-serif; text-align: center; }
  main { width: 100%; max-width: 440px; display: grid; gap: min(20px, 2.5vh); }
  header { font: 700 24px Georgia, serif; }
  img { width: min(100%, 60vh); height: auto; justify-self: center; border-radius: 20px; box-shadow: 0 0 0 1px #ffffff22, 0 24px 60px #0008; }
  h1 { font-size: 30px; line-height: 1.2; overflow-wrap: anywhere; }
  p { color: #b9c2e6; overflow-wrap: anywhere; }
  a { padding: 14px; border-radius: 16px; background: #c9f36a; color: #151b3b; font-weight: 700; text-decoration: none; }
`;

function renderPage(texts: SharePageTexts, title: string, metadataHtml: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="${texts.language}" dir="${texts.direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Keyloom</title>
${metadataHtml}
<style>${PAGE_STYLE}</style>
</head>
<body><main><header>Keyloom</header>${contentHtml}</main></body>
</html>`;
}

export function renderSharePage(theme: MarketTheme, publicUrl: string, texts: SharePageTexts): string {
  const name = escapeHtml(theme.name);
  const byline = escapeHtml(
    theme.creatorName ? `${texts.byline} ${theme.creatorName}` : texts.anonymousByline,
  );
  return renderPage(
    texts,
    theme.name,
    `<meta property="og:title" content="${name}">
<meta property="og:description" content="${byline}">
<meta property="og:image" content="${escapeHtml(publicUrl + theme.previewUrl)}">
<meta name="twitter:card" content="summary_large_image">`,
    `<img src="..${theme.previewUrl}" width="${PREVIEW_WIDTH}" height="${PREVIEW_HEIGHT}" alt="${texts.preview}">
<div><h1 dir="auto">${name}</h1><p>${byline}</p></div>
<a href="${createAppLink(theme.remoteId)}">${texts.open}</a>
<p>${texts.hint}</p>`,
  );
}

export function renderMissingThemePage(texts: SharePageTexts): string {
  return renderPage(
    texts,
    texts.missingTitle,
    '',
    `<h1>${texts.missingTitle}</h1><p>${texts.missingMessage}</p>`,
  );
}
