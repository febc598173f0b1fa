export interface SecureStorage {
  /** Resolves null only when the entry does not exist; a storage failure rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
