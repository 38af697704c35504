/** Mirrors a change to durable storage. `bytes` is undefined for a removal. */
type Persist = (path: string, bytes: Uint8Array | undefined) => Promise<void>;

/** The simulated phone's storage: the only state that outlives a process. */
export class SimulatedDisk {
  /** While true, every write fails and leaves the old content. */
  isFull = false;
  /** The number of changes that have not reached durable storage yet. */
  pendingChangeCount = 0;

  constructor(
    private readonly entries = new Map<string, Uint8Array>(),
    private readonly persist?: Persist,
  ) {}

  read(path: string): Uint8Array | undefined {
    return this.entries.get(path);
  }

  readText(path: string): string | null {
    const bytes = this.read(path);
    return bytes ? new TextDecoder().decode(bytes) : null;
  }

  async write(path: string, content: Uint8Array | string): Promise<void> {
    if (this.isFull) throw new Error(`No space left on device while writing ${path}`);
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.entries.set(path, bytes);
    await this.persistChange(path, bytes);
  }

  async remove(path: string): Promise<void> {
    this.entries.delete(path);
    await this.persistChange(path, undefined);
  }

  listPaths(prefix = ''): string[] {
    return [...this.entries.keys()].filter((path) => path.startsWith(prefix));
  }

  private async persistChange(path: string, bytes: Uint8Array | undefined): Promise<void> {
    this.pendingChangeCount += 1;
    await this.persist?.(path, bytes);
    this.pendingChangeCount -= 1;
  }
}
