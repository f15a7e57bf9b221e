import { execFile } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Program } from "../../src/domain/run/program";
import type { Jdk } from "../support/jdks";
import type { ProgramResult } from "./verifications";

const TIMEOUT_MS = 60_000;
const JVM_OPTIONS = ["-XX:+UseSerialGC", "-XX:TieredStopAtLevel=1", "-Xmx256m"];

/** Compiles with the newest JDK and runs on the oldest that supports `program.javaVersion`, as the runner does. */
export async function runOnLocalJdk(program: Program, jdks: Jdk[]): Promise<ProgramResult> {
  const compiler = jdks.at(-1);
  const runtime = jdks.find((jdk) => jdk.majorVersion >= Number(program.javaVersion));
  if (!compiler || !runtime) throw new Error(`No JDK supports Java ${program.javaVersion}.`);

  const directory = mkdtempSync(path.join(tmpdir(), "verify-content-"));
  try {
    for (const file of program.files) {
      mkdirSync(path.join(directory, path.dirname(file.path)), { recursive: true });
      writeFileSync(path.join(directory, file.path), file.content);
    }
    const compilation = await captureCommand(path.join(compiler.home, "bin/javac"), directory, "", [
      ...JVM_OPTIONS.map((option) => `-J${option}`),
      "--release",
      program.javaVersion,
      "-g",
      "-proc:none",
      "-Xlint:-options",
      "-d",
      ".classes",
      ...program.files.map((file) => file.path).filter((name) => name.endsWith(".java")),
    ]);
    if (compilation.exitCode !== 0) return { ...compilation, compileErrors: [compilation.stderr] };

    const mainClass = program.mainFile.replace(/\.java$/, "").replaceAll("/", ".");
    return await captureCommand(path.join(runtime.home, "bin/java"), directory, program.stdin, [
      ...JVM_OPTIONS,
      "-cp",
      ".classes",
      mainClass,
      ...program.args.split(" ").filter((argument) => argument !== ""),
    ]);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function captureCommand(
  command: string,
  directory: string,
  stdin: string,
  args: string[],
): Promise<ProgramResult> {
  return new Promise((resolve, reject) => {
    const env = { ...process.env, LANG: "C.UTF-8", LC_ALL: "C.UTF-8" };
    const options = { cwd: directory, timeout: TIMEOUT_MS, env };
    const child = execFile(command, args, options, (_, stdout, stderr) =>
      resolve({ compileErrors: [], stdout, stderr, exitCode: child.exitCode }),
    );
    child.on("error", reject);
    child.stdin?.end(stdin);
  });
}
