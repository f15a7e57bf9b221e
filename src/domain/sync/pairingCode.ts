import { base32crockford, hex } from "@scure/base";

export const SECRET_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;
export const PAIRING_CODE_LENGTH = 32;

const CHECKSUM_LABEL = "demitasse/sync/checksum";
const SYNC_KEY_LABEL = "demitasse/sync/server-key";
const ENCRYPTION_KEY_LABEL = "demitasse/sync/encryption-key";

export type Sha256Function = (bytes: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;

export type PairingCodeError = "wrongLength" | "invalidCharacter" | "wrongChecksum";

type ParsedPairingCode =
  | { secret: Uint8Array; error?: undefined }
  | { secret?: undefined; error: PairingCodeError };

/** A one-step KDF, SHA-256(secret || label). It suffices because `secret` is uniformly random. */
function deriveBytes(
  secret: Uint8Array,
  label: string,
  computeSha256: Sha256Function,
): Promise<Uint8Array> {
  return computeSha256(Uint8Array.of(...secret, ...new TextEncoder().encode(label)));
}

/** `syncKey` is the `:key` of the sync API. `encryptionKey` never leaves the device. */
export async function deriveKeys(
  secret: Uint8Array,
  computeSha256: Sha256Function,
): Promise<{ syncKey: string; encryptionKey: Uint8Array }> {
  return {
    syncKey: hex.encode(await deriveBytes(secret, SYNC_KEY_LABEL, computeSha256)),
    encryptionKey: await deriveBytes(secret, ENCRYPTION_KEY_LABEL, computeSha256),
  };
}

/** Encodes `secret` and its checksum in Crockford's Base32, in eight groups of four characters. */
export async function formatPairingCode(
  secret: Uint8Array,
  computeSha256: Sha256Function,
): Promise<string> {
  const checksum = (await deriveBytes(secret, CHECKSUM_LABEL, computeSha256)).slice(
    0,
    CHECKSUM_BYTE_COUNT,
  );
  return base32crockford.encode(Uint8Array.of(...secret, ...checksum)).replace(/.{4}(?!$)/g, "$& ");
}

export function removeSeparators(text: string): string {
  return text.replace(/[\s-]/g, "");
}

/** Ignores case, spaces and hyphens, and reads O as 0 and I or L as 1. */
export async function parsePairingCode(
  text: string,
  computeSha256: Sha256Function,
): Promise<ParsedPairingCode> {
  const characters = removeSeparators(text);
  if (/[^0-9A-TV-Z]/i.test(characters)) return { error: "invalidCharacter" };
  if (characters.length !== PAIRING_CODE_LENGTH) return { error: "wrongLength" };
  const bytes = base32crockford.decode(characters);
  const secret = bytes.slice(0, SECRET_BYTE_COUNT);
  const expectedCode = removeSeparators(await formatPairingCode(secret, computeSha256));
  return base32crockford.encode(bytes) === expectedCode ? { secret } : { error: "wrongChecksum" };
}
