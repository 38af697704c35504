// Paths double as query keys.
export const MARKET_PATH = '/themes';

export function getThemePath(remoteId: string): string {
  return `${MARKET_PATH}/${encodeURIComponent(remoteId)}`;
}
