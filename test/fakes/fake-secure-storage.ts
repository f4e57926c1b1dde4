import type { SecureStorage } from '../../src/infrastructure/services/secure-storage';

export class FakeSecureStorage implements SecureStorage {
  /** While true, every call rejects. */
  isFailing = false;

  /** `onChange` is called after each write, so that the preview can persist `items`. */
  constructor(
    readonly items = new Map<string, string>(),
    private readonly onChange?: (items: Map<string, string>) => void,
  ) {}

  async getItem(key: string): Promise<string | null> {
    this.assertAvailable();
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertAvailable();
    this.items.set(key, value);
    this.onChange?.(this.items);
  }

  async deleteItem(key: string): Promise<void> {
    this.assertAvailable();
    this.items.delete(key);
    this.onChange?.(this.items);
  }

  private assertAvailable(): void {
    if (this.isFailing) throw new Error('secure storage is unavailable');
  }
}
