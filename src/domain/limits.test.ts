import fc from "fast-check";

import {
  canAddProject,
  createUsage,
  getCurrentUsage,
  getNextResetTime,
  getRemainingQuestionCount,
  getRemainingRunCount,
  incrementUsage,
  isRemainingRunCountVisible,
} from "./limits";

const NOON = new Date(2027, 2, 10, 12);

function createUsageFixture(counts) {
  return { ...createUsage(NOON), ...counts };
}

describe("getRemainingQuestionCount", () => {
  it.each([
    { isMember: false, aiQuestions: 0, expected: 5 },
    { isMember: false, aiQuestions: 5, expected: 0 },
    { isMember: false, aiQuestions: 40, expected: 0 },
    { isMember: true, aiQuestions: 5, expected: 195 },
    { isMember: true, aiQuestions: 200, expected: 0 },
  ])("is $expected after $aiQuestions (member: $isMember)", ({ isMember, expected, ...counts }) => {
    expect(getRemainingQuestionCount(createUsageFixture(counts), isMember, NOON)).toBe(expected);
  });
});

describe("getRemainingRunCount", () => {
  it.each([
    { isMember: false, runs: 29, expected: 1 },
    { isMember: false, runs: 30, expected: 0 },
    { isMember: true, runs: 5000, expected: Infinity },
  ])("is $expected after $runs (member: $isMember)", ({ isMember, expected, ...counts }) => {
    expect(getRemainingRunCount(createUsageFixture(counts), isMember, NOON)).toBe(expected);
  });
});

it.each([
  [11, false],
  [10, true],
  [0, true],
])("isRemainingRunCountVisible(%i) is %s", (remainingRunCount, expected) => {
  expect(isRemainingRunCountVisible(remainingRunCount)).toBe(expected);
});

it.each([
  [2, true],
  [3, false],
])("canAddProject(%i) is %s for a free user", (projectCount, expected) => {
  expect(canAddProject(projectCount, false)).toBe(expected);
});

it("allows a member any number of projects", () => {
  expect(canAddProject(500, true)).toBe(true);
});

it("increments only the given counter", () => {
  const usage = createUsageFixture({ runs: 2, aiQuestions: 1 });

  expect(incrementUsage(usage, "runs", NOON)).toMatchObject({ runs: 3, aiQuestions: 1 });
});

it("counts from zero on the next local date", () => {
  const usage = createUsageFixture({ runs: 30, aiQuestions: 5 });

  expect(incrementUsage(usage, "runs", new Date(2027, 2, 11))).toEqual({
    date: "2027-03-11",
    runs: 1,
    aiQuestions: 0,
  });
});

it("resets usage exactly at getNextResetTime", () => {
  const dates = fc.date({ min: new Date(2020, 0), max: new Date(2040, 0), noInvalidDate: true });

  fc.assert(
    fc.property(dates, (now) => {
      const usage = incrementUsage(createUsage(now), "runs", now);
      const resetTime = getNextResetTime(now);

      expect(getCurrentUsage(usage, new Date(resetTime.getTime() - 1)).runs).toBe(1);
      expect(getCurrentUsage(usage, resetTime).runs).toBe(0);
    }),
    { seed: 1 },
  );
});
