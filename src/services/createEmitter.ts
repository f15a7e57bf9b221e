type Emitter<Event> = {
  /** Returns the function that removes `listener`. */
  subscribe: (listener: (event: Event) => unknown) => () => void;
  /** Calls every listener at once, and resolves when the promises they return have. */
  emit: (event: Event) => Promise<void>;
};

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(event) {
      await Promise.all([...listeners].map((listener) => listener(event)));
    },
  };
}
