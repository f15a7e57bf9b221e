import type { IncomingFile } from "../domain/transfer/importTypes";

export type OutgoingFile = { name: string; bytes: Uint8Array };

/** Moves files between this app and others. */
export type FileTransfer = {
  /** Resolves with no files when the user cancels. */
  pickFiles: () => Promise<IncomingFile[]>;
  /** Returns the files of a `url` for which `isIncomingFileUrl` holds. */
  receiveFiles: (url: string) => Promise<IncomingFile[]>;
  /** Opens the share sheet, which includes nearby devices. */
  shareFile: (file: OutgoingFile) => Promise<void>;
};

/** The system opens the app with such a link for "Open with" and for the share sheet. */
export function isIncomingFileUrl(url: string): boolean {
  return /^(?:file|content):|^[\w.+-]+:\/\/expo-sharing\b/.test(url);
}
