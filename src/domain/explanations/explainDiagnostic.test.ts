import { createDiagnosticFixture } from "../run/testing/runFixtures";
import { applyTextEdits } from "../textEdit";
import { explainDiagnostic } from "./explainDiagnostic";

// e2e/explanations.spec.ts checks every explanation against the runner. These tests cover what
// happens between a run and the tap on a fix.

function explainForSource(diagnostic, content, overrides = {}) {
  const files = [{ path: "Main.java", content }];
  return explainDiagnostic({
    diagnostic,
    diagnostics: [diagnostic],
    files,
    javaVersion: "21",
    ...overrides,
  });
}

it("applies a fix to its line after edits above have moved it", () => {
  const content = "import java.util.List;\n\nint total = 1";

  const { fix } = explainForSource(createDiagnosticFixture(), content);

  expect(applyTextEdits(content, fix.edits)).toBe(`${content};`);
});

it("omits a fix once its line has changed", () => {
  expect(explainForSource(createDiagnosticFixture(), "int total = 1;").fix).toBeUndefined();
});

it("omits a fix when the moved line occurs twice", () => {
  expect(
    explainForSource(createDiagnosticFixture(), "\nint total = 1\nint total = 1").fix,
  ).toBeUndefined();
});

it("omits an import fix once the class is imported", () => {
  const diagnostic = createDiagnosticFixture({
    diagnosticCode: "compiler.err.cant.resolve.location",
    message: "cannot find symbol\n  symbol:   class List\n  location: class Main",
    sourceLine: "List names;",
    column: 1,
  });

  expect(explainForSource(diagnostic, "import java.util.*;\nList names;").fix).toBeUndefined();
});

it("omits a version switch once the project has that version", () => {
  const diagnostic = createDiagnosticFixture({ suggestedJavaVersion: "11" });

  expect(explainForSource(diagnostic, "", { javaVersion: "11" }).fix).toBeUndefined();
});

it("offers no semicolon on a line that has another error", () => {
  const diagnostic = createDiagnosticFixture();
  const diagnostics = [createDiagnosticFixture({ message: "not a statement" }), diagnostic];

  expect(explainForSource(diagnostic, "int total = 1", { diagnostics }).fix).toBeUndefined();
});

it.each(["Cart.java", "cart.java"])("offers no rename when %s exists", (existingPath) => {
  const diagnostic = createDiagnosticFixture({
    diagnosticCode: "compiler.err.class.public.should.be.in.file",
    message: "class Cart is public, should be declared in a file named Cart.java",
  });
  const files = [
    { path: "Main.java", content: "public class Cart { }" },
    { path: existingPath, content: "" },
  ];

  expect(explainForSource(diagnostic, "", { files }).fix).toBeUndefined();
});

it("keeps curly quotes that are inside valid strings and comments", () => {
  const content = 'a = “it’s”;\nb = "say “hi”"; // “note”';
  const diagnostic = createDiagnosticFixture({
    diagnosticCode: "compiler.err.illegal.char",
    sourceLine: "a = “it’s”;",
    column: 5,
  });

  const { fix } = explainForSource(diagnostic, content);

  expect(applyTextEdits(content, fix.edits)).toBe('a = "it’s";\nb = "say “hi”"; // “note”');
});

it("returns null for an unknown diagnostic code", () => {
  expect(
    explainForSource(createDiagnosticFixture({ diagnosticCode: "compiler.err.other" }), ""),
  ).toBeNull();
});

it("offers the server's newest version when the selected one is unavailable", () => {
  const diagnostic = createDiagnosticFixture({
    diagnosticCode: "demitasse.err.version.unavailable",
    suggestedJavaVersion: "17",
  });

  expect(explainForSource(diagnostic, "").fix).toMatchObject({
    kind: "switchVersion",
    javaVersion: "17",
  });
});
