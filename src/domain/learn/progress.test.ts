import { findLessonToContinue, getLessonPosition } from "./progress";

const lessons = [
  { id: "variables", category: "basics" },
  { id: "classes", category: "oop" },
  { id: "records", category: "oop" },
];

function createProgress(day, isCompleted) {
  return { openedAt: `2025-01-0${day}T00:00:00.000Z`, isCompleted };
}

describe("findLessonToContinue", () => {
  it("starts at the first lesson", () => {
    expect(findLessonToContinue(lessons, {}).id).toBe("variables");
  });

  it("returns to the last opened lesson while it is unfinished", () => {
    const progress = { classes: createProgress(2, false), records: createProgress(1, false) };
    expect(findLessonToContinue(lessons, progress).id).toBe("classes");
  });

  it("returns the lesson after a completed one", () => {
    expect(findLessonToContinue(lessons, { classes: createProgress(1, true) }).id).toBe("records");
  });

  it("returns to a skipped lesson after the last one", () => {
    expect(findLessonToContinue(lessons, { records: createProgress(1, true) }).id).toBe(
      "variables",
    );
  });

  it("returns undefined once every lesson is completed", () => {
    const progress = Object.fromEntries(lessons.map(({ id }) => [id, createProgress(1, true)]));
    expect(findLessonToContinue(lessons, progress)).toBeUndefined();
  });
});

it("numbers a lesson within its category", () => {
  expect(getLessonPosition(lessons, lessons[1])).toEqual({ lessonNumber: 1, lessonCount: 2 });
});
