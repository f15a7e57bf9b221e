import { createHash } from "node:crypto";

export async function computeSha256(bytes) {
  return new Uint8Array(createHash("sha256").update(bytes).digest());
}

export async function hashContent(content) {
  return createHash("sha256").update(content).digest("hex");
}
