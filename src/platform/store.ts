/** Persistent key-value storage. Each method rejects when the storage fails. */
export type Store = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};
