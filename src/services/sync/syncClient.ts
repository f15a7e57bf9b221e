import { z } from "zod";

import { commitSchema } from "../../domain/sync/manifest";
import { deriveKeys } from "../../domain/sync/pairingCode";
import { type SyncServer, UploadRejectedError } from "../../domain/sync/syncContext";
import { callApi } from "../api/client";
import { ApiError } from "../api/errors";
import { createRecordCipher, computeSha256 } from "./cryptography";

// A page or a project can be several megabytes.
const TRANSFER_TIMEOUT_MS = 120_000;

export type SyncClient = SyncServer & { deleteCopy: () => Promise<void> };

/** A record failed authentication, or has a format that this version of the app does not know. */
export class UnreadableRecordError extends Error {
  constructor(recordId: string, cause: unknown) {
    super(`sync record ${recordId} is unreadable`, { cause });
    this.name = "UnreadableRecordError";
  }
}

/** Calls the sync API, encrypting what it sends and decrypting what it receives. */
export async function createSyncClient(
  secret: Uint8Array,
  signal: AbortSignal,
): Promise<SyncClient> {
  const { syncKey, encryptionKey } = await deriveKeys(secret, computeSha256);
  const cipher = await createRecordCipher(encryptionKey);
  const path = { key: syncKey };
  const options = { signal, timeoutMs: TRANSFER_TIMEOUT_MS };

  async function decodeRecord<Value>(
    { id, ciphertext }: { id: string; ciphertext: string },
    schema: z.ZodType<Value>,
  ): Promise<Value> {
    try {
      return schema.parse(await cipher.decryptRecord(id, ciphertext));
    } catch (error) {
      throw new UnreadableRecordError(id, error);
    }
  }

  return {
    async fetchChanges(cursor) {
      const query = { since: cursor.revision, epoch: cursor.epoch ?? undefined };
      const { epoch, revision, hasMore, projects, files } = await callApi(
        (client) => client.GET("/sync/{key}", { params: { path, query } }),
        options,
      );
      return {
        cursor: { epoch, revision },
        hasMore,
        projects: await Promise.all(
          projects.map(async (record) => ({
            id: record.id,
            revision: record.revision,
            commit: await decodeRecord(record, commitSchema),
          })),
        ),
        fileContents: await Promise.all(files.map((record) => decodeRecord(record, z.string()))),
      };
    },

    async uploadProject(epoch, { projectId, baseRevision, commit, files, deletedFileIds }) {
      const body = {
        epoch,
        baseRevision,
        deletedFileIds,
        project: {
          id: projectId,
          updatedAt: commit.manifest.project?.updatedAt ?? new Date().toISOString(),
          ciphertext: await cipher.encryptRecord(projectId, commit),
        },
        files: await Promise.all(
          files.map(async ({ id, updatedAt, content }) => ({
            id,
            updatedAt,
            ciphertext: await cipher.encryptRecord(id, content),
          })),
        ),
      };
      try {
        return await callApi(
          (client) => client.PUT("/sync/{key}/files", { params: { path }, body }),
          options,
        );
      } catch (error) {
        if (error instanceof ApiError && error.code === "stale_write") return null;
        if (error instanceof ApiError && error.status === 413) {
          throw new UploadRejectedError(error.code === "quota_exceeded" ? "quota" : "tooLarge");
        }
        throw error;
      }
    },

    async deleteCopy() {
      await callApi((client) => client.DELETE("/sync/{key}", { params: { path } }));
    },
  };
}
