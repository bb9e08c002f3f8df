import type * as v from "valibot";
import type { Store } from "@/platform/store";
import { UserFacingError } from "@/utils/errors";
import { createObservable, type Observable } from "@/utils/observable";
import { createSerialQueue } from "@/utils/serial-queue";
import {
  parseStoredValue,
  serializeStoredValue,
  type StoredValue,
} from "./stored-value";

const READ_ERROR_MESSAGE =
  "Your saved data couldn’t be read. Nothing was changed. Please try again.";
const WRITE_ERROR_MESSAGE =
  "Couldn’t save. Free up some storage on your phone and try again.";

/** `items` is empty unless `status` is "ready". */
export type RepositoryState<Item> = StoredValue<Item> & {
  status: "loading" | "ready" | "error";
};

/**
 * One stored list. The process has no other writer, so the list is read once
 * and then served from memory. Failures reject with a `UserFacingError`.
 */
export type Repository<Item> = {
  state: Observable<RepositoryState<Item>>;
  read(): Promise<readonly Item[]>;
  /**
   * Reads, transforms and writes as one atomic operation. Writes nothing when
   * the read fails, or when `transform` throws or returns the same items.
   */
  update(transform: (items: readonly Item[]) => readonly Item[]): Promise<void>;
  dismissDamageNotice(): Promise<void>;
};

type RepositoryOptions<Item> = {
  store: Store;
  key: string;
  itemSchema: v.GenericSchema<unknown, Item>;
  /** Called after a damaged value is copied and before it is replaced. */
  onDamage(): Promise<void>;
};

export function createRepository<Item>({
  store,
  key,
  itemSchema,
  onDamage,
}: RepositoryOptions<Item>): Repository<Item> {
  const emptyValue: StoredValue<Item> = { items: [], wasDamaged: false };
  const state = createObservable<RepositoryState<Item>>({
    ...emptyValue,
    status: "loading",
  });
  const queue = createSerialQueue();

  async function readFromStore(): Promise<StoredValue<Item>> {
    const json = await store.get(key);
    if (json === null) return emptyValue;

    const { value, isIntact } = parseStoredValue(json, itemSchema);
    if (!isIntact) {
      await copyToRecoveryKey(store, key, json);
      await onDamage();
      await store.set(key, serializeStoredValue(value));
    }
    return value;
  }

  async function loadValue(): Promise<StoredValue<Item>> {
    if (state.getState().status === "ready") return state.getState();

    const value = await readFromStore().catch((cause: unknown) => {
      state.setState({ ...emptyValue, status: "error" });
      throw new UserFacingError(READ_ERROR_MESSAGE, { cause });
    });
    state.setState({ ...value, status: "ready" });
    return value;
  }

  async function saveValue(value: StoredValue<Item>): Promise<void> {
    await store
      .set(key, serializeStoredValue(value))
      .catch((cause: unknown) => {
        throw new UserFacingError(WRITE_ERROR_MESSAGE, { cause });
      });
    state.setState({ ...value, status: "ready" });
  }

  return {
    state,
    read: () => queue.enqueue(async () => (await loadValue()).items),
    update: (transform) =>
      queue.enqueue(async () => {
        const value = await loadValue();
        const items = transform(value.items);
        if (!hasSameItems(items, value.items))
          await saveValue({ ...value, items });
      }),
    dismissDamageNotice: () =>
      queue.enqueue(async () => {
        const value = state.getState();
        if (value.wasDamaged) await saveValue({ ...value, wasDamaged: false });
      }),
  };
}

function hasSameItems<Item>(
  first: readonly Item[],
  second: readonly Item[]
): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

/** Writes `json` to the first free "<key>.recovery.<n>", so no earlier copy is lost. */
async function copyToRecoveryKey(
  store: Store,
  key: string,
  json: string
): Promise<void> {
  for (let copyNumber = 1; ; copyNumber++) {
    const recoveryKey = `${key}.recovery.${copyNumber}`;
    const existingJson = await store.get(recoveryKey);
    if (existingJson === json) return;
    if (existingJson === null) return store.set(recoveryKey, json);
  }
}
