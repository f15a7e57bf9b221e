import fc from "fast-check";

import { createUniqueProjectName, validateProjectName } from "./projectName";

describe("validateProjectName", () => {
  it("rejects an empty name", () => {
    expect(validateProjectName("", [])).toBe("Enter a name.");
  });

  it("rejects a name of 61 characters", () => {
    expect(validateProjectName("a".repeat(61), [])).toBe("Use at most 60 characters.");
  });

  it("counts a character outside the BMP once", () => {
    expect(validateProjectName("😀".repeat(60), [])).toBeNull();
  });

  it("rejects a name that differs from an existing one only in case", () => {
    expect(validateProjectName("hello", ["Hello"])).toMatch(/already have/);
  });
});

describe("createUniqueProjectName", () => {
  it("appends ' 2' to a duplicate name", () => {
    expect(createUniqueProjectName("Lab", ["Lab"])).toBe("Lab 2");
  });

  it("appends ' 3' when ' 2' exists", () => {
    expect(createUniqueProjectName("Lab", ["Lab", "Lab 2"])).toBe("Lab 3");
  });

  it("always returns a valid name", () => {
    const nonBlankName = fc
      .string({ unit: "grapheme", maxLength: 80, size: "max" })
      .filter((name) => name.trim() !== "");
    fc.assert(
      fc.property(nonBlankName, (name) => {
        const names = [];
        for (let index = 0; index < 12; index++) {
          const uniqueName = createUniqueProjectName(name, names);
          expect(validateProjectName(uniqueName, names)).toBeNull();
          names.push(uniqueName);
        }
      }),
      { seed: 1 },
    );
  });
});
