import {
  findActiveEntitlement,
  isEntitlementActive,
  needsVerification,
  upsertEntitlement,
} from "./entitlement";
import { createEntitlementFixture } from "./testing/entitlementFixture";

const NOW = new Date("2027-03-10T12:00:00.000Z");
const LIFETIME = { purchaseId: "purchase-2", plan: "lifetime", expiresAt: null };
const STALE = { lastVerifiedAt: "2027-03-02T12:00:00.000Z" };

describe("isEntitlementActive", () => {
  it.each([
    ["a lifetime purchase", LIFETIME],
    ["a subscription before expiresAt", {}],
    ["a subscription in its grace period", { status: "gracePeriod" }],
    ["a stale entitlement", STALE],
  ])("accepts %s", (_description, overrides) => {
    expect(isEntitlementActive(createEntitlementFixture(overrides), NOW)).toBe(true);
  });

  it.each([
    ["a subscription at expiresAt", { expiresAt: NOW.toISOString() }],
    ["a subscription without expiresAt", { expiresAt: null }],
    ["a subscription on hold", { status: "onHold" }],
    ["a refunded lifetime purchase", { ...LIFETIME, status: "revoked" }],
    ["a pending lifetime purchase", { ...LIFETIME, status: "pending" }],
  ])("rejects %s", (_description, overrides) => {
    expect(isEntitlementActive(createEntitlementFixture(overrides), NOW)).toBe(false);
  });
});

describe("needsVerification", () => {
  it.each([
    [true, "8 days after the last verification", STALE],
    [true, "when the period has ended since", { expiresAt: "2027-03-10T11:00:00.000Z" }],
    [false, "6 days after the last verification", { lastVerifiedAt: "2027-03-04T12:00:00.000Z" }],
    [false, "once the server has confirmed the expiry", { ...STALE, status: "expired" }],
  ])("is %s %s", (expected, _description, overrides) => {
    expect(needsVerification(createEntitlementFixture(overrides), NOW)).toBe(expected);
  });
});

describe("findActiveEntitlement", () => {
  it("prefers a lifetime purchase to a subscription", () => {
    const entitlements = [createEntitlementFixture(), createEntitlementFixture(LIFETIME)];

    expect(findActiveEntitlement(entitlements, NOW).plan).toBe("lifetime");
  });

  it("falls back to the subscription when the lifetime purchase is refunded", () => {
    const refunded = createEntitlementFixture({ ...LIFETIME, status: "revoked" });

    expect(findActiveEntitlement([refunded, createEntitlementFixture()], NOW).plan).toBe("monthly");
  });
});

describe("upsertEntitlement", () => {
  it("replaces the entitlement of the same purchase", () => {
    const upgraded = createEntitlementFixture({ plan: "yearly" });

    expect(upsertEntitlement([createEntitlementFixture()], upgraded)).toEqual([upgraded]);
  });

  it("keeps the entitlements of other purchases", () => {
    const subscription = createEntitlementFixture();
    const lifetime = createEntitlementFixture(LIFETIME);

    expect(upsertEntitlement([subscription], lifetime)).toEqual([subscription, lifetime]);
  });
});
