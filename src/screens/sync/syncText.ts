import { formatEditedTime } from "../../domain/editedTime";
import {
  PAIRING_CODE_LENGTH,
  type PairingCodeError,
  removeSeparators,
} from "../../domain/sync/pairingCode";
import type { SyncFailure } from "../../state/sync/syncRunner";

export const FAILURE_TEXTS: Record<SyncFailure, { title: string; message: string }> = {
  offline: {
    title: "Needs a connection",
    message: "Your changes are saved on this device. They sync when you are back online.",
  },
  quota: {
    title: "Sync storage is full",
    message: "Your changes are saved on this device. Delete a project or large files to make room.",
  },
  tooLarge: {
    title: "A project is too large to sync",
    message: "Remove some files from your largest project, then try again.",
  },
  storage: {
    title: "This device could not save",
    message: "Free some space on this device, then try again.",
  },
  unreadable: {
    title: "The synced copy could not be read",
    message:
      "Update Demitasse. If that does not help, delete the synced copy and turn sync on again.",
  },
  other: {
    title: "Sync did not finish",
    message: "Your changes are saved on this device. Sync tries again by itself.",
  },
};

export function describeLastSync(lastSyncedAt: string | null, now: Date): string {
  return lastSyncedAt ? `Last sync: ${formatEditedTime(lastSyncedAt, now)}` : "Not synced yet";
}

export function describeCodeError(error: PairingCodeError, text: string): string {
  switch (error) {
    case "wrongLength":
      return `A sync code has ${PAIRING_CODE_LENGTH} characters. This one has ${removeSeparators(text).length}.`;
    case "invalidCharacter":
      return "A sync code has only digits and letters, and never a U.";
    case "wrongChecksum":
      return "This code has a typo. Check it against your other device.";
  }
}
