import type { SecretStore } from "../../src/services/secretStore";

/** A browser has no keychain. */
export const localStorageSecretStore: SecretStore = {
  readSecret: async (key) => localStorage.getItem(`secret/${key}`),
  writeSecret: async (key, value) => localStorage.setItem(`secret/${key}`, value),
  removeSecret: async (key) => localStorage.removeItem(`secret/${key}`),
};
