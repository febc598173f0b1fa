/** A committed change to many documents. */
export interface UndoableChange {
  /** Leaves out the documents that were already in the requested state. */
  changedCount: number;
  undo(): Promise<void>;
}
