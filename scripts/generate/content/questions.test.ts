import { parseQuestions } from "./questions";

const SAMPLE = "```java run\nSystem.out.println(1);\n```\n\n```output\n1\n```";

function parseQuestion(choices) {
  const question = `## one easy java=17\n\nWhat prints?\n\n${SAMPLE}\n\n${choices}\n\n### Answer\n\nOne.`;
  return parseQuestions(`---\ntopic: Basics\n---\n\n${question}\n`)[0];
}

it("separates the prompt, the sample and the answer", () => {
  expect(parseQuestion("- [x] `1`\n- [ ] `2`")).toMatchObject({
    id: "one",
    topic: "Basics",
    javaVersion: "17",
    prompt: "What prints?",
    detailMd: "",
    sample: { code: "System.out.println(1);", output: "1" },
    answerMd: "One.",
  });
});

it("orders choices independently of their source order", () => {
  expect(parseQuestion("- [x] `1`\n- [ ] `2`").choices).toEqual(
    parseQuestion("- [ ] `2`\n- [x] `1`").choices,
  );
});

it("rejects a marked choice that disagrees with the sample's output", () => {
  expect(() => parseQuestion("- [ ] `1`\n- [x] `2`")).toThrow(/disagrees/);
});

it("rejects choices without a marked one", () => {
  expect(() => parseQuestion("- [ ] `1`\n- [ ] `2`")).toThrow(/exactly one choice/);
});
