export function createEntitlementFixture(overrides = {}) {
  return {
    purchaseId: "purchase-1",
    plan: "monthly",
    status: "active",
    expiresAt: "2027-04-01T12:00:00.000Z",
    willRenew: true,
    lastVerifiedAt: "2027-03-09T12:00:00.000Z",
    receipt: "receipt-1",
    ...overrides,
  };
}
