import { AppState, Platform, type AppStateStatus } from 'react-native';

/** Defines tests for behaviour that exists on one operating system; the other preset has none. */
export function describeOn(system: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === system) describe(`on ${system}`, defineTests);
}

export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/** Returns a function that reports a state to the listeners added from now on. */
export function captureAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => listeners.forEach((listener) => listener(state));
}
