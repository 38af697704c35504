/** In pixels. It divides by 2 and 3, so that it is a whole number of points on every iPhone. */
export const GIF_SIZE = 288;
export const FRAME_COUNT = 20;
/** GIF delays are whole hundredths of a second. */
export const FRAME_DELAY_MS = 70;
export const GIF_MIME_TYPE = 'image/gif';
