import { type PropsWithChildren, useState } from "react";
import {
  createStore,
  type StateCreator,
  type StoreApi,
  useStore,
} from "zustand";
import { createRequiredContext } from "./required-context";

/** Returns a provider that owns one zustand store, and a selector hook for that store. */
export function createStoreContext<State>(
  name: string,
  createState: StateCreator<State>
) {
  const [StoreContext, useStoreApi] =
    createRequiredContext<StoreApi<State>>(name);

  function StoreProvider({ children }: PropsWithChildren) {
    const [store] = useState(() => createStore(createState));
    return <StoreContext value={store}>{children}</StoreContext>;
  }

  function useSelection<Value>(select: (state: State) => Value): Value {
    return useStore(useStoreApi(), select);
  }

  return [StoreProvider, useSelection] as const;
}
