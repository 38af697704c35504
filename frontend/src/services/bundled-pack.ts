/** The language pack that ships inside the app. */
export interface BundledPack {
  readonly code: string;
  /** Differs whenever the pack's content does. */
  readonly contentHash: string;
  readCompressedBytes(): Promise<Uint8Array>;
}
