import { remoteIdSchema } from './market-schemas';

const APP_SCHEME = 'keyloom';

/** The path of every theme link, before the id. */
export const THEME_LINK_PATH = '/s/';

/** An id ends with a letter or digit, so a trailing `_` or `-` belongs to the message's formatting. */
const THEME_LINK_PATTERN = /\/s\/([\w-]*[a-z\d])/i;
/** Soft hyphens and zero-width characters, which mail and chat apps insert to wrap a long link. */
const LINE_WRAP_HINT_PATTERN = /[\u00ad\u200b-\u200f\u2060]/g;

/** The link that people share. A browser shows a preview page at it. */
export function createWebLink(publicUrl: string, remoteId: string): string {
  return publicUrl + THEME_LINK_PATH + remoteId;
}

export function createAppLink(remoteId: string): string {
  return `${APP_SCHEME}:/${THEME_LINK_PATH}${remoteId}`;
}

/**
 * Returns the id of the first theme link in `text`, which may be a whole pasted message. The link may lack its
 * scheme and host, or be percent-encoded in a redirect service's address.
 */
export function findLinkedThemeId(text: string): string | null {
  const linkText = text.replace(LINE_WRAP_HINT_PATTERN, '').replace(/%2f/gi, '/');
  return remoteIdSchema.safeParse(THEME_LINK_PATTERN.exec(linkText)?.[1]).data ?? null;
}
