import type { SecretStore } from "../../src/services/secretStore";

/** A browser has no keychain. */
export const localStorageSecretStore: SecretStore = {
  read: async (key) => localStorage.getItem(`secret/${key}`),
  write: async (key, value) => localStorage.setItem(`secret/${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret/${key}`),
};
