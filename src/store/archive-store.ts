import { create, type StateCreator } from 'zustand';

const resetCallbacks: (() => void)[] = [];

/** Creates a Zustand store whose state belongs to the open archive and goes when it closes. */
export function createArchiveStore<State>(initializer: StateCreator<State>) {
  const useStore = create<State>(initializer);
  resetCallbacks.push(() => useStore.setState(useStore.getInitialState(), true));
  return useStore;
}

export function resetArchiveStores(): void {
  resetCallbacks.forEach((reset) => reset());
}
