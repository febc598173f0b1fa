/** Unencrypted. It holds plain preferences only, never a VAT ID, a query or document content. */
export interface PreferenceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}
