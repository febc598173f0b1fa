export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** For work that is long enough to show and to stop. */
export interface ProgressOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}
