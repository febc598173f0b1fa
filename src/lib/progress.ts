export interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** For work that is long enough to show and to stop. */
export interface ProgressOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}
