import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { REPOSITORY_ROOT } from "./support/processes";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "modules", "src"];
const PREBUILD_TIMEOUT_MS = 180_000;

// Prebuild writes ios/ and android/ and edits package.json, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), "demitasse-prebuild-"));

function runExpoBinary(name, args, environment = {}) {
  const scriptPath = path.join(REPOSITORY_ROOT, "node_modules/expo/bin", name);
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: projectDirectory,
    encoding: "utf8",
    stdio: "pipe",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", NODE_ENV: undefined, ...environment },
  });
}

function resolveStoreBilling(platform) {
  const output = runExpoBinary("autolinking", ["resolve", "--platform", platform, "--json"]);
  return JSON.parse(output).modules.find(({ packageName }) => packageName === "store-billing");
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runExpoBinary("cli", ["prebuild", "--no-install"]);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each([
  ["ios/Podfile", "use_expo_modules!"],
  ["android/settings.gradle", "expoAutolinking.useExpoModules()"],
])("prebuild enables autolinking in %s", (filePath, expectedCall) => {
  expect(readOutput(filePath)).toContain(expectedCall);
});

it("autolinking resolves the store-billing pod and its Swift module", () => {
  expect(resolveStoreBilling("apple")).toMatchObject({
    pods: [{ podName: "StoreBilling" }],
    modules: [{ class: "StoreBillingModule" }],
  });
});

it("autolinking resolves the store-billing Gradle project and its Kotlin module", () => {
  expect(resolveStoreBilling("android")).toMatchObject({
    projects: [{ modules: [{ classifier: "expo.modules.storebilling.StoreBillingModule" }] }],
  });
});

function readOutput(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), "utf8");
}

it("requests only the camera, the network and vibration on Android", () => {
  const manifest = readOutput("android/app/src/main/AndroidManifest.xml");
  const requests = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
  ];

  const permissions = requests
    .filter(([, , attributes]) => !attributes.includes('"remove"'))
    .map(([, name]) => name);

  expect(permissions).toEqual(["CAMERA", "INTERNET", "VIBRATE"]);
});

it("does not restrict Android's backup to shared preferences", () => {
  expect(readOutput("android/app/src/main/AndroidManifest.xml")).not.toContain("fullBackupContent");
});

it("describes only the camera and the dev launcher's local network on iOS", () => {
  expect(readOutput("ios/Demitasse/Info.plist").match(/NS\w+UsageDescription/g)).toEqual([
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
  ]);
});

it("declares no tracking in the privacy manifest", () => {
  expect(readOutput("ios/Demitasse/PrivacyInfo.xcprivacy")).toMatch(
    /NSPrivacyTracking<\/key>\s*<false/,
  );
});

it("refuses a release with a plain HTTP API address", () => {
  const exportRelease = () =>
    runExpoBinary("cli", ["export"], { DEMITASSE_API_URL: "http://api.test" });

  expect(exportRelease).toThrow("a release needs an https:// address");
});
