// Bundles the release for iOS and Android, prints its size, and fails if it contains dev code.
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { EXPO_CLI_PATH, REPOSITORY_ROOT, runCommand } from "./support/processes";

const PLATFORMS = ["ios", "android"];
const DEV_SOURCE = /^\/?(dev|e2e|scripts)\/|^\/?src\/(.*\/)?testing\//;

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith(".map"));
  if (!mapName) throw new Error(`${directory} has no source map`);
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, "utf8")) as { sources: string[] };
  if (!sources.some((source) => /^\/?src\/registerApp/.test(source))) {
    throw new Error(
      `the ${platform} source map does not list src/registerApp by its relative path`,
    );
  }
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${devSources.join(", ")}`);
  const megabytes = statSync(mapPath.replace(/\.map$/, "")).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${sources.length} modules, no dev code`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "demitasse-export-"));
try {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs =
    process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  const args = ["export", "--source-maps", "--output-dir", outputDirectory, ...bytecodeArgs];
  runCommand(process.execPath, [EXPO_CLI_PATH, ...args], REPOSITORY_ROOT, {
    DEMITASSE_API_URL: "https://api.example.com",
  });
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
