import { createEntitlementFixture } from "../domain/testing/entitlementFixture";
import { requestVerification } from "../services/api/entitlements";
import { ApiError, NetworkError } from "../services/api/errors";
import {
  cacheEntitlements,
  installBillingMock,
  LIFETIME_PURCHASE,
} from "../testing/billingFixtures";
import { purchasePlan, restorePurchases } from "./purchases";

jest.mock("../services/api/entitlements");

const LIFETIME = createEntitlementFixture({ plan: "lifetime", expiresAt: null });

let billing;

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation();
  requestVerification.mockReset().mockResolvedValue(LIFETIME);
  billing = installBillingMock();
  await cacheEntitlements([]);
});

describe("purchasePlan", () => {
  it("finishes a verified purchase", async () => {
    expect(await purchasePlan("lifetime")).toBe("purchased");
    expect(billing.finishPurchase).toHaveBeenCalledWith("transaction-1");
  });

  it("leaves a purchase unfinished when verification fails", async () => {
    requestVerification.mockRejectedValue(new NetworkError("request failed"));

    expect(await purchasePlan("lifetime")).toBe("unverified");
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  it("leaves a purchase unfinished while the server reports it as pending", async () => {
    requestVerification.mockResolvedValue({ ...LIFETIME, status: "pending" });

    expect(await purchasePlan("lifetime")).toBe("pending");
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  it("grants a verified purchase even when finishing it fails", async () => {
    billing.finishPurchase.mockRejectedValue(new Error("service disconnected"));

    expect(await purchasePlan("lifetime")).toBe("purchased");
  });
});

describe("restorePurchases", () => {
  it("finds nothing to restore when the only purchase was refunded", async () => {
    billing.getPurchases.mockResolvedValue([LIFETIME_PURCHASE]);
    requestVerification.mockResolvedValue({ ...LIFETIME, status: "revoked" });

    expect(await restorePurchases()).toBe("nothingToRestore");
  });

  it("reports the install limit", async () => {
    billing.getPurchases.mockResolvedValue([LIFETIME_PURCHASE]);
    requestVerification.mockRejectedValue(new ApiError(409, "install_limit_reached", "in use"));

    expect(await restorePurchases()).toBe("installLimitReached");
  });

  it("reports a network failure as a failure, not as an empty account", async () => {
    billing.getPurchases.mockResolvedValue([LIFETIME_PURCHASE]);
    requestVerification.mockRejectedValue(new NetworkError("request failed"));

    expect(await restorePurchases()).toBe("restoreFailed");
  });

  it("stops when the user cancels the store's sign-in", async () => {
    billing.syncPurchases.mockResolvedValue(false);

    expect(await restorePurchases()).toBe("restoreCancelled");
  });
});
