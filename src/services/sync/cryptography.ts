import { toByteArray } from "base64-js";
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  digestStringAsync,
} from "expo-crypto";

import type { Sha256Function } from "../../domain/sync/pairingCode";

/** AES-256-GCM with a random nonce for each record. A ciphertext is valid only for its record id. */
export type RecordCipher = {
  encryptRecord: (recordId: string, value: unknown) => Promise<string>;
  decryptRecord: (recordId: string, ciphertext: string) => Promise<unknown>;
};

export const computeSha256: Sha256Function = async (bytes) =>
  new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));

/** JSON escapes unpaired surrogates, which the platforms would encode differently. */
export function hashContent(content: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(content));
}

export async function createRecordCipher(keyBytes: Uint8Array): Promise<RecordCipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  const encoder = new TextEncoder();
  return {
    async encryptRecord(recordId, value) {
      const sealedData = await aesEncryptAsync(encoder.encode(JSON.stringify(value)), key, {
        additionalData: encoder.encode(recordId),
      });
      return sealedData.combined("base64");
    },
    async decryptRecord(recordId, ciphertext) {
      // On Android, fromCombined() takes only bytes.
      const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
      const plaintext = await aesDecryptAsync(sealedData, key, {
        additionalData: encoder.encode(recordId),
      });
      // On Android 9 and older, the result ends in as many zero bytes as the tag has.
      const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
      return JSON.parse(new TextDecoder().decode(plaintext.subarray(0, byteCount)));
    },
  };
}
