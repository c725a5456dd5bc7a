import type { KeyValueStorage } from '@/services/keyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error('database or disk is full');
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }
}
