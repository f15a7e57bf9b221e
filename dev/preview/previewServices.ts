import type { Services } from "../../src/services/services";
import { getDevApiBaseUrl } from "../apiAddress";
import { createFakeBillingClient } from "../billing.fake";
import { browserFileTransfer } from "./browserFileTransfer";
import { IframeEditorHost } from "./IframeEditorHost";
import { indexedDbFileStore } from "./indexedDbFileStore";
import { localStorageSecretStore } from "./localStorageSecretStore";
import { installNativeApiShims } from "./nativeApiShims";
import { PreviewTabNavigator } from "./PreviewTabNavigator";

export function createPreviewServices(): Services {
  installNativeApiShims();
  // The test harness names its own API in the page that it serves.
  const harnessApiUrl = document.querySelector<HTMLMetaElement>("meta[name=api-url]")?.content;
  return {
    apiBaseUrl: harnessApiUrl ?? getDevApiBaseUrl(location.hostname),
    billing: createFakeBillingClient(),
    fileStore: indexedDbFileStore,
    fileTransfer: browserFileTransfer,
    secretStore: localStorageSecretStore,
    EditorHost: IframeEditorHost,
    TabNavigator: PreviewTabNavigator,
  };
}
