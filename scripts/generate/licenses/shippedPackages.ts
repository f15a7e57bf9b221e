import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

const manifestSchema = z.object({
  name: z.string(),
  license: z.string().optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
  devDependencies: z.record(z.string(), z.string()).default({}),
});

export type InstalledPackage = { directory: string; manifest: z.infer<typeof manifestSchema> };

/** Development dependencies that esbuild bundles into the editor page. */
const EDITOR_PACKAGE_PATTERN = /^@codemirror\//;

/** Runtime packages depend on these, but they run only in the bundler or the native build. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@types\//,
  /^babel-/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|plist)$/,
  /^@expo\/metro(-config)?$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(tinyglobby|ws|xml2js|yargs)$/,
];

function readPackage(directory: string): InstalledPackage {
  const json = readFileSync(path.join(directory, "package.json"), "utf8");
  return { directory, manifest: manifestSchema.parse(JSON.parse(json)) };
}

/** Follows Node's lookup. `require.resolve` cannot: `exports` may hide package.json. */
function resolvePackageDirectory(name: string, fromDirectory: string): string {
  const candidate = path.join(fromDirectory, "node_modules", name);
  if (existsSync(candidate)) return candidate;
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) throw new Error(`Package "${name}" is not installed`);
  return resolvePackageDirectory(name, parentDirectory);
}

/** The transitive runtime dependencies of the app in `rootDirectory`, one per package name. */
export function findShippedPackages(rootDirectory: string): InstalledPackage[] {
  const packagesByDirectory = new Map<string, InstalledPackage>();

  function visitDependency(name: string, fromDirectory: string): void {
    if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) return;
    const directory = resolvePackageDirectory(name, fromDirectory);
    if (packagesByDirectory.has(directory)) return;
    const installedPackage = readPackage(directory);
    packagesByDirectory.set(directory, installedPackage);
    for (const dependencyName of Object.keys(installedPackage.manifest.dependencies)) {
      visitDependency(dependencyName, directory);
    }
  }

  const { dependencies, devDependencies } = readPackage(rootDirectory).manifest;
  const editorPackageNames = Object.keys(devDependencies).filter((name) =>
    EDITOR_PACKAGE_PATTERN.test(name),
  );
  for (const name of [...Object.keys(dependencies), ...editorPackageNames]) {
    visitDependency(name, rootDirectory);
  }

  const packages = [...packagesByDirectory.values()];
  return [...new Map(packages.map((entry) => [entry.manifest.name, entry])).values()];
}
