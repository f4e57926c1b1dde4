import { createTaskQueue } from '../../src/domain/task-queue';
import type { Clock } from '../../src/infrastructure/services/clock';
import type { StoredFile } from '../../src/infrastructure/services/file-storage';
import type { PickedFile } from '../../src/infrastructure/services/pickers';
import { FakeFileStorage, getPath } from '../../test/fakes/fake-file-storage';

/** The in-memory file system, mirrored to Cache Storage so that files survive a reload. */
export class BrowserFileStorage extends FakeFileStorage {
  private readonly objectUrls = new WeakMap<Uint8Array, string>();
  private readonly enqueue = createTaskQueue();

  private constructor(
    clock: Clock,
    private readonly cache: Cache,
  ) {
    super(clock);
  }

  static async load(clock: Clock): Promise<BrowserFileStorage> {
    const cache = await caches.open('files');
    const fileStorage = new BrowserFileStorage(clock, cache);
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      if (!response) continue;
      const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
      fileStorage.files.set(path, { bytes: await response.bytes(), modifiedAt: clock.getTimestamp() });
    }
    return fileStorage;
  }

  override setBytes(path: string, bytes: Uint8Array<ArrayBuffer>): void {
    super.setBytes(path, bytes);
    void this.enqueue(() => this.cache.put(`/${encodeURIComponent(path)}`, new Response(bytes)));
  }

  override deletePath(path: string): void {
    super.deletePath(path);
    void this.enqueue(() => this.cache.delete(`/${encodeURIComponent(path)}`));
  }

  /** Resolves once Cache Storage has the file, so that a reload directly after a save finds it. */
  override moveFile(source: StoredFile, target: StoredFile): Promise<void> {
    return super.moveFile(source, target).then(() => this.enqueue(async () => undefined));
  }

  override getUri(file: StoredFile): string {
    const bytes = this.files.get(getPath(file))?.bytes ?? new Uint8Array();
    const type = file.name.endsWith('.pdf') ? 'application/pdf' : '';
    const url = this.objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes], { type }));
    this.objectUrls.set(bytes, url);
    return url;
  }
}

/** Opens the browser's file chooser in place of a native picker. */
export async function chooseLocalFiles(
  fileStorage: FakeFileStorage,
  mimeTypes: readonly string[],
  allowsMultiple: boolean,
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(),
    multiple: allowsMultiple,
  });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    [...(input.files ?? [])].map(async (file) =>
      fileStorage.createPickedFile(file.name, new Uint8Array(await file.arrayBuffer())),
    ),
  );
}
