import { createErrorAttachment } from "./errorAttachment";

const content = Array.from({ length: 100 }, (_, index) => `line${index + 1}`).join("\n");
const files = [
  { path: "Main.java", content },
  { path: "shop/Cart.java", content: "class Cart {}" },
];
const diagnostic = { file: "Main.java", line: 50, severity: "error", message: "';' expected" };

function createAttachmentForError(fields) {
  return createErrorAttachment({ files, diagnostics: [], stderr: "", ...fields }, "21");
}

describe("createErrorAttachment", () => {
  it("starts with the diagnostic", () => {
    expect(createAttachmentForError({ diagnostics: [diagnostic] }).code).toMatch(
      /^Main.java:50: error: ';' expected\n/,
    );
  });

  it("includes only the 15 lines on each side of the diagnostic", () => {
    const lines = createAttachmentForError({ diagnostics: [diagnostic] }).code.split("\n");

    expect([lines[3], lines.at(-1)]).toEqual(["35 | line35", "65 | line65"]);
  });

  it("is labelled with the first location", () => {
    expect(createAttachmentForError({ diagnostics: [diagnostic] }).label).toBe(
      "Error · Main.java:50",
    );
  });

  it("prefers the stack trace to a warning", () => {
    const stderr =
      'log\nException in thread "main" java.lang.Error\n\tat shop.Cart.add(Cart.java:1)';

    const { code } = createAttachmentForError({
      stderr,
      diagnostics: [{ ...diagnostic, severity: "warning" }],
    });

    expect(code).toBe(`${stderr.slice(4)}\n\n// shop/Cart.java\n1 | class Cart {}`);
  });

  it("includes the code after a 1,024-frame stack trace", () => {
    const frames = "\tat Main.sum(Main.java:50)\n".repeat(1024);

    const { code } = createAttachmentForError({
      stderr: `Exception in thread "main" Error\n${frames}`,
    });

    expect(code).toContain("50 | line50");
  });

  it("includes every source when the error has no location", () => {
    expect(createAttachmentForError({}).code).toMatch(/100 \| line100[^]*class Cart/);
  });
});
