import Constants from "expo-constants";

import { deviceServices } from "../src/deviceServices";
import type { Services } from "../src/services/services";
import { getDevApiBaseUrl } from "./apiAddress";
import { createFakeBillingClient } from "./billing.fake";

export function createPhoneServices(): Services {
  const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  return {
    ...deviceServices,
    apiBaseUrl: getDevApiBaseUrl(bundlerUrl.hostname),
    billing: createFakeBillingClient(),
  };
}
