import Constants from "expo-constants";

import { deviceServices } from "./src/deviceServices";
import { registerApp } from "./src/registerApp";

// app.config.ts refuses a release build without this address.
const apiBaseUrl: string = Constants.expoConfig?.extra?.apiBaseUrl;

registerApp({ ...deviceServices, apiBaseUrl });
