import Constants from "expo-constants";

import { deviceServices } from "./src/deviceServices";
import { registerApp } from "./src/registerApp";
import { createStoreBillingClient } from "./src/services/billing/storeBillingClient";

// app.config.ts refuses a release build without this address.
const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
if (typeof apiBaseUrl !== "string") {
  throw new Error("DEMITASSE_API_URL was not set for this build. To develop, use: npm run dev");
}

registerApp({ ...deviceServices, apiBaseUrl, billing: createStoreBillingClient() });
