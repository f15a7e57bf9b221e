import type { ComponentType } from "react";

import type { BillingClient } from "./billing/billingClient";
import type { EditorHostProps } from "./editorHost";
import type { FileTransfer } from "./fileTransfer";
import type { SecretStore } from "./secretStore";
import type { FileStore } from "./storage/fileStore";

/** Everything that depends on the device. An entry point passes it to `registerApp`. */
export type Services = {
  apiBaseUrl: string;
  billing: BillingClient;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  secretStore: SecretStore;
  EditorHost: ComponentType<EditorHostProps>;
  TabNavigator: ComponentType;
};

let registeredServices: Services | undefined;

export function setServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error("getServices() was called before registerApp()");
  return registeredServices;
}
