const TIME_SLICE_MS = 30;

export interface TimeSlicer {
  /** True once the current slice has held the JavaScript thread for `TIME_SLICE_MS`. */
  isExpired(): boolean;
  yieldIfExpired(): Promise<void>;
}

/** Splits long work into tasks, so that touches and rendering run between them. */
export function createTimeSlicer(): TimeSlicer {
  let sliceStartTime = Date.now();
  const isExpired = () => Date.now() - sliceStartTime >= TIME_SLICE_MS;

  return {
    isExpired,
    async yieldIfExpired() {
      if (!isExpired()) return;
      // React Native runs setImmediate as a microtask, so only a timer ends the current task.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    },
  };
}
