/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Holds the installId, which is the account's only credential. */
export interface Keychain {
  readInstallId(): Promise<string | null>;
  writeInstallId(installId: string): Promise<void>;
}
