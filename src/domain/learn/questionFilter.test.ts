import {
  countMarks,
  EMPTY_QUESTION_FILTER,
  filterQuestions,
  orderForPractice,
} from "./questionFilter";

const questions = [
  { id: "pool", topic: "Strings", difficulty: "easy", javaVersion: "8" },
  { id: "strip", topic: "Strings", difficulty: "hard", javaVersion: "11" },
  { id: "compact", topic: "Records", difficulty: "hard", javaVersion: "17" },
];
const progress = { pool: { mark: "known" }, strip: { mark: "review" } };

it.each([
  [{}, ["pool", "strip", "compact"]],
  [{ topic: "Strings" }, ["pool", "strip"]],
  [{ difficulty: "hard" }, ["strip", "compact"]],
  [{ javaVersion: "11" }, ["pool", "strip"]],
  [{ mark: "review" }, ["strip"]],
  [{ mark: "none" }, ["compact"]],
  [{ topic: "Strings", difficulty: "hard" }, ["strip"]],
])("filters by %j", (filter, expectedIds) => {
  const matches = filterQuestions(questions, { ...EMPTY_QUESTION_FILTER, ...filter }, progress);
  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

it("counts a question without progress as unmarked", () => {
  expect(countMarks(questions, progress)).toEqual({ none: 1, known: 1, review: 1 });
});

it("orders unmarked questions first and known ones last", () => {
  const ids = orderForPractice(questions, progress).map(({ id }) => id);
  expect(ids).toEqual(["compact", "strip", "pool"]);
});
