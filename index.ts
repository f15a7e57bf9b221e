import Constants from "expo-constants";

import { deviceServices } from "./src/deviceServices";
import { registerApp } from "./src/registerApp";
import { createStoreBillingClient } from "./src/services/billing/storeBillingClient";

// app.config.ts refuses a release build without this address.
const apiBaseUrl: string = Constants.expoConfig?.extra?.apiBaseUrl;

registerApp({ ...deviceServices, apiBaseUrl, billing: createStoreBillingClient() });
