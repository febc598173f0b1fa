export interface Listeners<Arguments extends unknown[]> {
  subscribe: (listener: (...values: Arguments) => void) => () => void;
  /** Calls the current listeners. Without any, the event waits for the next subscriber. */
  emit: (...values: Arguments) => void;
}

/** Models system events that can precede their listener, such as the one that launches the app. */
export function createListeners<Arguments extends unknown[]>(): Listeners<Arguments> {
  const listeners = new Set<(...values: Arguments) => void>();
  const pendingEvents: Arguments[] = [];

  return {
    subscribe(listener) {
      listeners.add(listener);
      for (const values of pendingEvents.splice(0)) listener(...values);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(...values) {
      if (listeners.size === 0) pendingEvents.push(values);
      for (const listener of [...listeners]) listener(...values);
    },
  };
}
