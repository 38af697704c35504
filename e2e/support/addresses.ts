// The offsets are those of `npm run dev`; the default base differs, so that both can run at once.
export const PORT_BASE = Number(process.env.PORT_BASE ?? 4300);
export const PREVIEW_PORT = PORT_BASE + 4;
export const API_URL = `http://127.0.0.1:${PORT_BASE}`;
export const INBOX_URL = `http://127.0.0.1:${PORT_BASE + 1}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
