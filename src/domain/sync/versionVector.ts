import { z } from "zod";

/** Maps a replica id to the number of that replica's latest commit. It orders commits without a clock. */
export const versionVectorSchema = z.record(z.string(), z.number().int());

export type VersionVector = z.infer<typeof versionVectorSchema>;

/** Whether `version` includes every commit of `ancestor`. True for equal vectors. */
export function includesVersion(version: VersionVector, ancestor: VersionVector): boolean {
  return Object.entries(ancestor).every(
    ([replicaId, commitNumber]) => commitNumber <= (version[replicaId] ?? 0),
  );
}

export function joinVersions(first: VersionVector, second: VersionVector): VersionVector {
  const joinedVersion = { ...first };
  for (const [replicaId, commitNumber] of Object.entries(second)) {
    joinedVersion[replicaId] = Math.max(commitNumber, first[replicaId] ?? 0);
  }
  return joinedVersion;
}

/**
 * Returns a function that advances a vector by one commit. `replicaId` must be new for each app
 * launch: a restored phone backup would roll a stored counter back and reuse commit numbers.
 */
export function createVersionIncrementer(
  replicaId: string,
): (version: VersionVector) => VersionVector {
  let commitNumber = 0;
  return (version) => {
    commitNumber += 1;
    return { ...version, [replicaId]: commitNumber };
  };
}
