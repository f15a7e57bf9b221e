import isEqual from "fast-deep-equal";
import { z } from "zod";

import { type Commit, commitSchema, type Manifest } from "./manifest";
import { includesVersion } from "./versionVector";

/** History grows only while uploads fail, and its only use is to supply a merge base. */
const MAX_HISTORY_LENGTH = 8;

const serverCommitSchema = commitSchema.extend({ epoch: z.string(), revision: z.number().int() });

/** A device's persistent sync metadata for one project. `id` is the project's. */
export const ledgerSchema = z.object({
  id: z.string(),
  /** The project's state on this device when it was last synced. */
  head: commitSchema,
  /** Earlier heads, oldest first, that may have reached the server without an acknowledgement. */
  history: z.array(commitSchema),
  /** The latest commit that the server is known to hold. */
  server: serverCommitSchema.nullable(),
});

export type ServerCommit = z.infer<typeof serverCommitSchema>;
export type Ledger = z.infer<typeof ledgerSchema>;

/** A server commit of an earlier epoch does not describe the current server state. */
export function getServerCommit(
  ledger: Ledger | undefined,
  epoch: string | null,
): ServerCommit | null {
  return ledger?.server?.epoch === epoch ? ledger.server : null;
}

export function isUploaded(ledger: Ledger, epoch: string | null): boolean {
  return isEqual(ledger.head.version, getServerCommit(ledger, epoch)?.version);
}

/** Returns the newest known manifest that both the local project and `remote` descend from. */
export function findMergeBase(ledger: Ledger | undefined, remote: Commit): Manifest | undefined {
  if (!ledger) return undefined;
  if (includesVersion(ledger.head.version, remote.version)) return remote.manifest;
  return [ledger.head, ...[...ledger.history].reverse(), ledger.server].find(
    (commit) => commit && includesVersion(remote.version, commit.version),
  )?.manifest;
}

export function advanceLedger(
  projectId: string,
  ledger: Ledger | undefined,
  head: Commit,
  server: ServerCommit | null,
): Ledger {
  if (!ledger || (server && !isEqual(server, ledger.server))) {
    return { id: projectId, head, history: [], server };
  }
  if (isEqual(head, ledger.head)) return ledger;
  const history = [...ledger.history, ledger.head].slice(-MAX_HISTORY_LENGTH);
  return { ...ledger, head, history };
}
