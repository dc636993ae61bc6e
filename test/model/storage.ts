/** One app process's access to the phone's storage. It has the methods of AsyncStorage in use. */
export class ProcessStorage {
  private remainingWriteCount = Infinity;

  constructor(private readonly items: Map<string, string>) {}

  /** Whether the process has died, which happens in place of the first write past the limit. */
  get hasCrashed(): boolean {
    return this.remainingWriteCount < 0;
  }

  limitWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  getAllKeys = async () => [...this.items.keys()];
  getItem = async (key: string) => this.items.get(key) ?? null;
  multiGet = async (keys: string[]) => keys.map((key) => [key, this.items.get(key) ?? null]);
  setItem = (key: string, value: string) => this.multiSet([[key, value]]);
  removeItem = (key: string) => this.multiRemove([key]);
  multiSet = (entries: [string, string][]) =>
    this.performWrite(() => entries.forEach(([key, value]) => this.items.set(key, value)));
  multiRemove = (keys: string[]) =>
    this.performWrite(() => keys.forEach((key) => this.items.delete(key)));

  private async performWrite(write: () => void): Promise<void> {
    this.remainingWriteCount -= 1;
    // The code that awaits this write never resumes.
    if (this.hasCrashed) await new Promise(() => {});
    write();
  }
}
