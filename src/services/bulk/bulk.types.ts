/** A committed change to many documents. */
export interface UndoableChange {
  /** Leaves out the documents that were already in the requested state. */
  changedCount: number;
  undo(): Promise<void>;
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
