import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";
import { router } from "expo-router";

import { createUsage } from "../domain/limits";
import { createEntitlementFixture } from "../domain/testing/entitlementFixture";
import { serializeRecord } from "../services/storage/recordFormat";
import { cacheEntitlements } from "../testing/billingFixtures";
import {
  ensureProjectAllowed,
  ensureQuestionAllowed,
  ensureRunAllowed,
  handleQuestionLimitStatus,
  loadUsage,
  recordQuestion,
  recordRun,
  useIsAtMemberQuestionLimit,
  useRemainingRunCount,
} from "./limits";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));

const LIFETIME = createEntitlementFixture({ plan: "lifetime", expiresAt: null });

async function storeUsage(counts) {
  await AsyncStorage.setItem("usage", serializeRecord({ ...createUsage(new Date()), ...counts }));
  await loadUsage();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 58) });
  router.navigate.mockClear();
  await storeUsage({});
  await cacheEntitlements([]);
});

describe.each([
  ["runs", ensureRunAllowed],
  ["questions", ensureQuestionAllowed],
  ["projects", () => ensureProjectAllowed(3)],
])("at the free limit of %s", (reason, ensureAllowed) => {
  beforeEach(() => storeUsage({ runs: 30, aiQuestions: 5 }));

  it("opens Membership with the reason", () => {
    expect(ensureAllowed()).toBe(false);
    expect(router.navigate).toHaveBeenCalledWith({ pathname: "/membership", params: { reason } });
  });

  it("allows a member", async () => {
    await cacheEntitlements([LIFETIME]);

    expect(ensureAllowed()).toBe(true);
  });
});

it("keeps a recorded question across a restart", async () => {
  await storeUsage({ aiQuestions: 4 });
  recordQuestion();

  await loadUsage();

  expect(ensureQuestionAllowed()).toBe(false);
});

it("starts showing the remaining runs at the 20th run", async () => {
  await storeUsage({ runs: 19 });
  const { result } = renderHook(useRemainingRunCount);
  expect(result.current).toBeNull();

  act(recordRun);

  expect(result.current).toBe(10);
});

it("hides the remaining runs when midnight passes on screen", async () => {
  await storeUsage({ runs: 30 });
  const { result } = renderHook(useRemainingRunCount);

  act(() => jest.advanceTimersByTime(2 * 60_000));

  expect(result.current).toBeNull();
});

it.each([
  [429, true],
  [402, false],
])("after status %i, useIsAtMemberQuestionLimit returns %s", async (status, expected) => {
  await cacheEntitlements([LIFETIME]);

  handleQuestionLimitStatus(status);

  expect(renderHook(useIsAtMemberQuestionLimit).result.current).toBe(expected);
});
