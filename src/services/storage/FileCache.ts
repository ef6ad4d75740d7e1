import type { FileStorage } from '../../platform/PlatformAdapters';

/** Downloads each missing file once, also when several callers ask for it at the same time. */
export class FileCache {
  private readonly activeChecks = new Map<string, Promise<void>>();

  constructor(private readonly files: FileStorage) {}

  ensureFile(path: string, download: () => Promise<Uint8Array>): Promise<void> {
    let check = this.activeChecks.get(path);
    if (!check) {
      check = this.downloadIfMissing(path, download).finally(() => this.activeChecks.delete(path));
      this.activeChecks.set(path, check);
    }
    return check;
  }

  private async downloadIfMissing(
    path: string,
    download: () => Promise<Uint8Array>,
  ): Promise<void> {
    if (!(await this.files.hasFile(path))) {
      await this.files.writeBytes(path, await download());
    }
  }
}
