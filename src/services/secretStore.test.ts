import * as SecureStore from "expo-secure-store";

import { deviceSecretStore } from "./secretStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  setItemAsync: jest.fn(),
}));

it("writes a secret that backups do not move to another device", async () => {
  await deviceSecretStore.writeSecret("key", "value");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});
