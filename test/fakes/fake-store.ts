import type { Store } from "@/platform/store";

/** The part of `Map` that the fakes persist through. */
export type StringMap = {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
};

export function createFakeStore(values: StringMap = new Map()) {
  const unreadableKeys = new Set<string>();
  const unwritableKeys = new Set<string>();

  const store: Store = {
    async get(key) {
      if (unreadableKeys.has(key))
        throw new Error(`read of key "${key}" failed`);
      return values.get(key) ?? null;
    },
    async set(key, value) {
      if (unwritableKeys.has(key))
        throw new Error(`write of key "${key}" failed`);
      values.set(key, value);
    },
    async remove(key) {
      values.delete(key);
    },
  };
  return { ...store, values, unreadableKeys, unwritableKeys };
}
