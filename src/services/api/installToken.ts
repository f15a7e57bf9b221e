import AsyncStorage from "@react-native-async-storage/async-storage";
import { hex } from "@scure/base";
import { getRandomValues } from "expo-crypto";

const STORAGE_KEY = "installToken";
const TOKEN_BYTE_COUNT = 32;

let tokenPromise: Promise<string> | undefined;

async function loadOrCreateToken(): Promise<string> {
  const storedToken = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedToken !== null) return storedToken;
  const bytes = getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT));
  const token = hex.encode(bytes);
  await AsyncStorage.setItem(STORAGE_KEY, token);
  return token;
}

/** The random token that identifies this install to the server. */
export function getInstallToken(): Promise<string> {
  tokenPromise ??= loadOrCreateToken().catch((error: unknown) => {
    tokenPromise = undefined;
    throw error;
  });
  return tokenPromise;
}
