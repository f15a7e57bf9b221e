import * as SecureStore from "expo-secure-store";

export type SecretStore = {
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, value: string) => Promise<void>;
  removeSecret: (key: string) => Promise<void>;
};

// Excludes the secret from a backup that is restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS Keychain or the Android Keystore. */
export const deviceSecretStore: SecretStore = {
  readSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
