import { z } from "zod";

export const JAVA_VERSIONS = ["8", "11", "17", "21", "25"] as const;

export const javaVersionSchema = z.enum(JAVA_VERSIONS);

export type JavaVersion = z.infer<typeof javaVersionSchema>;

export const DEFAULT_JAVA_VERSION: JavaVersion = "21";

export function isJavaVersionAtLeast(version: JavaVersion, minimumVersion: JavaVersion): boolean {
  return Number(version) >= Number(minimumVersion);
}
