const TIME_SLICE_MS = 25;

export function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Returns a function for a long loop to await between steps. It yields to the event loop once a
 * time slice has passed, so that rendering and touches continue.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < TIME_SLICE_MS) return;
    await waitForTimeout(0);
    sliceStart = performance.now();
  };
}
