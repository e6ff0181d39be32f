export type Subscribe = (listener: () => void) => () => void;

/** The shape that React's `useSyncExternalStore` reads. */
export interface Observable<Value> {
  get: () => Value;
  subscribe: Subscribe;
}

export interface Signal {
  emit: () => void;
  subscribe: Subscribe;
}

export function createSignal(): Signal {
  const listeners = new Set<() => void>();
  return {
    emit: () => [...listeners].forEach((listener) => listener()),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createObservable<Value>(
  initial: Value,
): Observable<Value> & { set: (value: Value) => void } {
  const { emit, subscribe } = createSignal();
  let current = initial;
  return {
    subscribe,
    get: () => current,
    set(value) {
      current = value;
      emit();
    },
  };
}
