import fc from "fast-check";

import { truncateUtf8 } from "./utf8";

describe("truncateUtf8", () => {
  it("returns the longest whole-character prefix within the limit", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), fc.nat(40), (text, maxBytes) => {
        const characters = [...text];
        while (Buffer.byteLength(characters.join("")) > maxBytes) characters.pop();

        expect(truncateUtf8(text, maxBytes)).toBe(characters.join(""));
      }),
      { seed: 1 },
    );
  });
});
