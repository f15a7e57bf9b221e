import { searchEntries } from "../search";
import { createSearchEntries } from "./searchItems";

const LESSON = {
  id: "output",
  title: "Showing text",
  summary: "How to print a line.",
  bodyMd: "",
  samples: [],
};

const CODE_QUESTION = {
  id: "sum",
  topic: "Operators",
  prompt: "What does this print?",
  detailMd: "",
  sample: { code: "System.out.print(40 + 2);" },
  answerMd: "The result is 42.",
};

function searchIds(term) {
  const sources = { lessons: [LESSON], exercises: [], notes: [], questions: [CODE_QUESTION] };
  return searchEntries(createSearchEntries(sources), [term]).map(({ item }) => item.id);
}

it("ranks a lesson above a code question that matches only by its prompt", () => {
  expect(searchIds("print")).toEqual(["output", "sum"]);
});

it("does not search the answer of a code question", () => {
  expect(searchIds("42")).toEqual([]);
});
