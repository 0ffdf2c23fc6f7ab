/** A set of listeners. `subscribe` returns the function that unsubscribes, as useSyncExternalStore expects. */
export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe: (listener: (event: Event) => void): (() => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event: Event): void => listeners.forEach((listener) => listener(event)),
  };
}
