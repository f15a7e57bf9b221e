import { spawnSync } from "node:child_process";
import path from "node:path";

export interface Jdk {
  home: string;
  majorVersion: number;
}

/** Returns the JDKs of `JAVA_HOMES`, or else of `JAVA_HOME`, oldest first. */
export function findJdks(): Jdk[] {
  const homes = process.env.JAVA_HOMES || process.env.JAVA_HOME;
  if (!homes) throw new Error("Set JAVA_HOMES or JAVA_HOME to the directory of a JDK.");
  return homes
    .split(path.delimiter)
    .map((home) => {
      const { stderr, error } = spawnSync(path.join(home, "bin/java"), ["-version"]);
      if (error) throw error;
      return { home, majorVersion: Number(/version "(?:1\.)?(\d+)/.exec(String(stderr))?.[1]) };
    })
    .sort((first, second) => first.majorVersion - second.majorVersion);
}
