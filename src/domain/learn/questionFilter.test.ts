import {
  countMarks,
  filterQuestions,
  questionFilterSchema,
  selectSessionQuestions,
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
  const matches = filterQuestions(questions, filter, progress);
  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

it("counts a question without progress as unmarked", () => {
  expect(countMarks(questions, progress)).toEqual({ none: 1, known: 1, review: 1 });
});

it("orders unmarked questions first and known ones last", () => {
  const ids = selectSessionQuestions(questions, progress).map(({ id }) => id);
  expect(ids).toEqual(["compact", "strip", "pool"]);
});

it("alternates topics in a session", () => {
  const ids = selectSessionQuestions(questions, {}).map(({ id }) => id);
  expect(ids).toEqual(["pool", "compact", "strip"]);
});

it("starts a review with the question that has the oldest markedAt", () => {
  const marks = {
    pool: { mark: "review", markedAt: "2025-01-02T00:00:00.000Z" },
    strip: { mark: "review", markedAt: "2025-01-01T00:00:00.000Z" },
  };
  expect(selectSessionQuestions(questions.slice(0, 2), marks)[0].id).toBe("strip");
});

it("limits a session to 20 questions", () => {
  const manyQuestions = Array.from({ length: 30 }, (_, id) => ({ id, topic: "Strings" }));
  expect(selectSessionQuestions(manyQuestions, {})).toHaveLength(20);
});

it("drops an invalid field of a filter from a link", () => {
  const filter = questionFilterSchema.parse({ difficulty: "extreme", mark: "review" });
  expect(filter).toEqual({ mark: "review" });
});
