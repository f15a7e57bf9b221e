import { waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns";
import { addNetworkStateListener } from "expo-network";

import { createEntitlementFixture } from "../domain/testing/entitlementFixture";
import { requestVerification } from "../services/api/entitlements";
import { NetworkError } from "../services/api/errors";
import {
  cacheEntitlements,
  installBillingMock,
  LIFETIME_PURCHASE,
} from "../testing/billingFixtures";
import {
  isMember,
  loadEntitlements,
  refreshEntitlements,
  startEntitlementRefresh,
} from "./entitlements";

jest.mock("../services/api/entitlements");

const LIFETIME = createEntitlementFixture({
  plan: "lifetime",
  expiresAt: null,
  lastVerifiedAt: new Date().toISOString(),
});
const STALE_LIFETIME = { ...LIFETIME, lastVerifiedAt: subDays(new Date(), 8).toISOString() };
const REFUNDED_LIFETIME = { ...LIFETIME, status: "revoked" };

let billing;

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation();
  requestVerification.mockReset().mockResolvedValue(LIFETIME);
  billing = installBillingMock();
  await cacheEntitlements([]);
});

it("sends no request for a free user", async () => {
  await refreshEntitlements();

  expect(requestVerification).not.toHaveBeenCalled();
});

it("sends no request for a recently verified purchase", async () => {
  await cacheEntitlements([LIFETIME]);
  billing.getPurchases.mockResolvedValue([{ ...LIFETIME_PURCHASE, isFinished: true }]);

  await refreshEntitlements();

  expect(requestVerification).not.toHaveBeenCalled();
});

it("keeps a stale entitlement when verification fails", async () => {
  await cacheEntitlements([STALE_LIFETIME]);
  requestVerification.mockRejectedValue(new NetworkError("request failed"));

  await refreshEntitlements();

  expect(isMember()).toBe(true);
});

it("drops a refunded purchase that the store no longer lists", async () => {
  await cacheEntitlements([STALE_LIFETIME]);
  requestVerification.mockResolvedValue(REFUNDED_LIFETIME);

  await refreshEntitlements();

  expect(isMember()).toBe(false);
});

it("grants a purchase that the store lists after a reinstall", async () => {
  billing.getPurchases.mockResolvedValue([{ ...LIFETIME_PURCHASE, isFinished: true }]);

  await refreshEntitlements();

  expect(isMember()).toBe(true);
});

it("keeps a verified entitlement across a restart", async () => {
  billing.getPurchases.mockResolvedValue([LIFETIME_PURCHASE]);
  await refreshEntitlements();

  await loadEntitlements();

  expect(isMember()).toBe(true);
});

it("finishes a purchase that was verified but left unfinished", async () => {
  await cacheEntitlements([LIFETIME]);
  billing.getPurchases.mockResolvedValue([LIFETIME_PURCHASE]);

  await refreshEntitlements();

  expect(billing.finishPurchase).toHaveBeenCalledWith("transaction-1");
});

it("verifies a stale entitlement when the connection returns", async () => {
  startEntitlementRefresh();
  await cacheEntitlements([STALE_LIFETIME]);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: true });

  await waitFor(() => expect(requestVerification).toHaveBeenCalledWith("apple", "receipt-1"));
});

it("applies a refund as soon as the store reports a change", async () => {
  await cacheEntitlements([LIFETIME]);
  requestVerification.mockResolvedValue(REFUNDED_LIFETIME);
  startEntitlementRefresh();

  billing.addPurchaseListener.mock.lastCall[0]();

  await waitFor(() => expect(isMember()).toBe(false));
});
