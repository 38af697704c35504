export interface Crypto {
  createUuid(): string;
  /** The SHA-256 digest in lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
