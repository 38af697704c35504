export type Clip = {
  text: string;
  /** The app that copied the text marked it as a password or similar. */
  isSensitive: boolean;
};

export interface Clipboard {
  readClip(): Promise<Clip | null>;
  writeText(text: string): Promise<void>;
  /** Copies the image file at `uri` unchanged, so that a GIF keeps its frames. */
  writeImage(uri: string, mimeType: string): Promise<void>;
}
