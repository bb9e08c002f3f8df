/** A value that changes over time. The shape is what zustand's `useStore` reads. */
export type Observable<State> = {
  getState(): State;
  getInitialState(): State;
  subscribe(
    listener: (state: State, previousState: State) => void
  ): Unsubscribe;
};

export type MutableObservable<State> = Observable<State> & {
  setState(state: State): void;
};

export type Unsubscribe = () => void;

export function createObservable<State>(
  initialState: State
): MutableObservable<State> {
  const listeners = new Set<(state: State, previousState: State) => void>();
  let currentState = initialState;

  return {
    getState: () => currentState,
    getInitialState: () => initialState,
    setState(state) {
      const previousState = currentState;
      if (state === previousState) return;
      currentState = state;
      listeners.forEach((listener) => listener(state, previousState));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
