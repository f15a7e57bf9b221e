import { createEmitter } from "../createEmitter";

export type StorageProblem = {
  /**
   * "writeFailed": the previous data is intact. "restored": the newest copy was unreadable and an
   * earlier one is in use. "unreadable": no copy could be read.
   */
  kind: "writeFailed" | "restored" | "unreadable";
  /** What the record is, in the user's words: "note", "source file". */
  label: string;
};

export const storageProblems = createEmitter<StorageProblem>();
