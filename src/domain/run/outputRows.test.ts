import { appendOutput } from "./output";
import { splitOutputRows } from "./outputRows";

const PATHS = ["Main.java"];

it("gives only the project's stack frames a row of their own", () => {
  const stderr = "Error\n\tat java.util.Stack.pop(Stack.java:84)\n\tat Main.main(Main.java:3)\n";

  expect(splitOutputRows(appendOutput([], "stderr", stderr)[0], PATHS)).toEqual([
    {
      kind: "text",
      segments: [{ stream: "stderr", text: "Error\n\tat java.util.Stack.pop(Stack.java:84)" }],
    },
    {
      kind: "frame",
      text: "at Main.main(Main.java:3)",
      location: { path: "Main.java", line: 3, column: 1 },
    },
  ]);
});

it("keeps stdout and stderr of one line in one row", () => {
  const [block] = appendOutput(appendOutput([], "stdout", "Age: "), "stderr", "invalid\n");

  expect(splitOutputRows(block, PATHS)[0].segments).toEqual([
    { stream: "stdout", text: "Age: " },
    { stream: "stderr", text: "invalid" },
  ]);
});

it("leaves the block unchanged", () => {
  const [block] = appendOutput([], "stdout", "line\n");

  splitOutputRows(block, PATHS);

  expect(block.segments).toEqual([{ stream: "stdout", text: "line\n" }]);
});
