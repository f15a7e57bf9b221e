import { setServices } from "../services/services";
import { MemoryFileStore } from "./MemoryFileStore";

/** Registers services with an empty in-memory file store. Pass the others that a test needs. */
export function installTestServices(overrides = {}) {
  const services = {
    apiBaseUrl: "http://api.test",
    fileStore: new MemoryFileStore(),
    ...overrides,
  };
  setServices(services);
  return services;
}
