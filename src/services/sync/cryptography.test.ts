import { aesDecryptAsync } from "expo-crypto";

import { createRecordCipher } from "./cryptography";

jest.mock("expo-crypto", () => ({
  AESEncryptionKey: { import: async (bytes) => bytes },
  AESSealedData: {
    fromCombined: (bytes) => ({ combinedSize: bytes.length, ivSize: 12, tagSize: 16 }),
  },
  aesDecryptAsync: jest.fn(),
}));

it.each([
  ["an exact buffer", 0],
  ["the oversized buffer of Android 9 and older", 16],
])("decrypts a record from %s", async (_name, paddingByteCount) => {
  const plaintext = Buffer.from(JSON.stringify("class Café {}"));
  aesDecryptAsync.mockResolvedValue(Uint8Array.of(...plaintext, ...Buffer.alloc(paddingByteCount)));
  const ciphertext = Buffer.alloc(12 + plaintext.length + 16).toString("base64");
  const cipher = await createRecordCipher(new Uint8Array(32));

  await expect(cipher.decryptRecord("record", ciphertext)).resolves.toBe("class Café {}");
});
