/** Text files in the app's private storage. Paths are relative and separated by "/". */
export type FileStore = {
  /** Returns the names of the files and directories in `directory`, or none if it is missing. */
  listEntries: (directory: string) => Promise<string[]>;
  readText: (path: string) => Promise<string>;
  /** Creates missing directories. Not atomic: a failure can leave part of `text`. */
  writeText: (path: string, text: string) => Promise<void>;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile: (path: string) => Promise<void>;
  /** Recursive. Does nothing if the directory is missing. */
  deleteDirectory: (directory: string) => Promise<void>;
};
