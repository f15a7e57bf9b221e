import {
  createFileAttachment,
  createSelectionAttachment,
  MAX_ATTACHMENT_BYTES,
} from "./attachment";

describe("createFileAttachment", () => {
  it("does not truncate a file of exactly 16 KB", () => {
    const content = "x".repeat(MAX_ATTACHMENT_BYTES);

    expect(createFileAttachment({ path: "app/Main.java", content }, "17")).toEqual({
      label: "Main.java",
      code: content,
      isTrimmed: false,
      javaVersion: "17",
    });
  });

  it("measures the limit in UTF-8 bytes", () => {
    const attachment = createFileAttachment(
      { path: "Main.java", content: "数".repeat(6000) },
      "17",
    );

    expect(attachment).toMatchObject({ code: "数".repeat(5461), isTrimmed: true });
  });
});

describe("createSelectionAttachment", () => {
  const file = { path: "Login.java", content: "one\ntwo\nthree\nfour" };

  it("labels the selection with its line range", () => {
    expect(createSelectionAttachment(file, { from: 5, to: 10 }, "17")).toMatchObject({
      label: "Login.java · 2–3",
      code: "wo\nth",
    });
  });

  it("does not count the line after a selected line break", () => {
    expect(createSelectionAttachment(file, { from: 4, to: 8 }, "17").label).toBe("Login.java · 2");
  });
});
