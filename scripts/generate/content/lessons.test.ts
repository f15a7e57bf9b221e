import { splitLessonBody } from "../../../src/domain/content/lessonBody";
import { parseLesson } from "./lessons";

const SAMPLE = '```java run title="One"\nSystem.out.println(1);\n```\n\n```output\n1\n```';

function parseLessonBody(body) {
  const text = `---\ntitle: Loops\nsummary: Repeat.\njava: 11\n---\n\n${body}\n`;
  return parseLesson("lessons/basics/01-loops.md", text, () => "<svg/>");
}

it("keeps text, samples and diagrams in source order", () => {
  const lesson = parseLessonBody(`Intro\n\n${SAMPLE}\n\n![A loop](diagram:loop)\n\nEnd`);
  expect(splitLessonBody(lesson)).toMatchObject([
    { kind: "text", markdown: "Intro" },
    { kind: "sample", sample: { title: "One", output: "1", javaVersion: "11" } },
    { kind: "diagram", description: "A loop", svg: "<svg/>" },
    { kind: "text", markdown: "End" },
  ]);
});

it.each([
  ["a sample without a result", '```java run title="One"\nint a;\n```', /must follow the sample/],
  ["an unknown attribute", SAMPLE.replace("run", "run jav=8"), /Unrecognized key: "jav"/],
  ["a long code line", SAMPLE.replace("(1)", `(${"1".repeat(30)})`), /51 characters, limit 44/],
  [
    "an output fence without a sample",
    `${SAMPLE}\nText\n\`\`\`output\n2\n\`\`\``,
    /unexpected fence/,
  ],
  ["a diagram without a description", `${SAMPLE}\n\n![](diagram:loop)`, /needs a description/],
])("rejects %s", (_, body, expectedMessage) => {
  expect(() => parseLessonBody(body)).toThrow(expectedMessage);
});
