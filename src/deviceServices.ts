import "./ui/unistyles";

import { WebViewEditorHost } from "./components/CodeEditor/WebViewEditorHost";
import { NativeTabNavigator } from "./screens/root/NativeTabNavigator";
import { deviceFileTransfer } from "./services/deviceFileTransfer";
import { deviceSecretStore } from "./services/secretStore";
import type { Services } from "./services/services";
import { deviceFileStore } from "./services/storage/deviceFileStore";

/** The real implementations for a phone or tablet, shared by the production and dev entries. */
export const deviceServices = {
  fileStore: deviceFileStore,
  fileTransfer: deviceFileTransfer,
  secretStore: deviceSecretStore,
  EditorHost: WebViewEditorHost,
  TabNavigator: NativeTabNavigator,
} satisfies Partial<Services>;
