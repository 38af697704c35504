const APP_SCHEME = 'keyloom';
/** The path segment follows a host, or the app's scheme directly. The id ends at any other character. */
const THEME_LINK_PATTERN = /(?:https?:\/\/[^\s/]+(?:\/[^\s/]+)*?|keyloom:\/)\/s\/([\w-]{1,64})(?![\w-])/i;

/** The link that people share. A browser shows a preview page at it. */
export function createWebLink(publicUrl: string, remoteId: string): string {
  return `${publicUrl}/s/${remoteId}`;
}

export function createAppLink(remoteId: string): string {
  return `${APP_SCHEME}://s/${remoteId}`;
}

/** Returns the id of the first theme link in `text`, which may be a whole pasted message. */
export function findLinkedThemeId(text: string): string | null {
  return THEME_LINK_PATTERN.exec(text)?.[1] ?? null;
}
