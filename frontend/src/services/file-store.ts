/** A directory of files. Names are relative to it and use `/`, for example `packs/es-1.pack`. */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readBytes(name: string): Promise<Uint8Array | null>;
  /** Resolves to null when the file does not exist. */
  readText(name: string): Promise<string | null>;
  /** Creates parent directories and replaces the file atomically: a failed write keeps the old content. */
  write(name: string, content: Uint8Array | string): Promise<void>;
  exists(name: string): Promise<boolean>;
  /** Does nothing when the file does not exist. */
  remove(name: string): Promise<void>;
  /** The names, relative to the store, of the files in `directory`. */
  list(directory: string): Promise<string[]>;
  /** A URI for `Image` or sharing. It can change between launches, so store the name instead. */
  getUri(name: string): string;
}
