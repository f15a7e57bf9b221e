import { createHash } from "node:crypto";

import fc from "fast-check";

import { deriveKeys, formatPairingCode, parsePairingCode } from "./pairingCode";
import { computeSha256 } from "./testing/nodeCryptography";

const PROPERTY_OPTIONS = { seed: 20260101 };
const SECRET = Uint8Array.from({ length: 16 }, (_, index) => index);
const secretArbitrary = fc.uint8Array({ minLength: 16, maxLength: 16 });

describe("pairing code", () => {
  it("has eight groups of four characters", async () => {
    expect(await formatPairingCode(SECRET, computeSha256)).toMatch(
      /^([0-9A-Z]{4} ){7}[0-9A-Z]{4}$/,
    );
  });

  it("round-trips any secret", () =>
    fc.assert(
      fc.asyncProperty(secretArbitrary, async (secret) => {
        const code = await formatPairingCode(secret, computeSha256);
        expect(await parsePairingCode(code, computeSha256)).toEqual({ secret });
      }),
      PROPERTY_OPTIONS,
    ));

  it.each([
    ["lower case", (code) => code.toLowerCase()],
    ["no spaces", (code) => code.replaceAll(" ", "")],
    ["hyphens and line breaks", (code) => `\n${code.replaceAll(" ", "-")}\n`],
    ["O for 0 and l for 1", (code) => code.replaceAll("0", "O").replaceAll("1", "l")],
  ])("accepts %s", async (_description, transform) => {
    const code = transform(await formatPairingCode(SECRET, computeSha256));
    expect(await parsePairingCode(code, computeSha256)).toEqual({ secret: SECRET });
  });

  it("detects one wrong character", () =>
    fc.assert(
      fc.asyncProperty(secretArbitrary, fc.nat({ max: 31 }), async (secret, index) => {
        const characters = [
          ...(await formatPairingCode(secret, computeSha256)).replaceAll(" ", ""),
        ];
        characters[index] = characters[index] === "A" ? "B" : "A";
        expect((await parsePairingCode(characters.join(""), computeSha256)).error).toBe(
          "wrongChecksum",
        );
      }),
      PROPERTY_OPTIONS,
    ));

  it("rejects a short code", async () => {
    expect((await parsePairingCode("ABCD 1234", computeSha256)).error).toBe("wrongLength");
  });

  it("rejects a character outside the alphabet", async () => {
    expect((await parsePairingCode("U".repeat(32), computeSha256)).error).toBe("invalidCharacter");
  });
});

describe("deriveKeys", () => {
  it("derives a sync key that differs from the encryption key", async () => {
    const { syncKey, encryptionKey } = await deriveKeys(SECRET, computeSha256);
    expect(syncKey).not.toBe(Buffer.from(encryptionKey).toString("hex"));
  });

  it("derives the sync key as SHA-256 of the secret and its label", async () => {
    const expectedKey = createHash("sha256").update(SECRET).update("demitasse/sync/server-key");
    expect((await deriveKeys(SECRET, computeSha256)).syncKey).toBe(expectedKey.digest("hex"));
  });
});
