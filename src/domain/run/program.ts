import type { JavaVersion } from "../javaVersion";
import type { FileContent } from "../project";

/** Everything that a run needs. */
export interface Program {
  javaVersion: JavaVersion;
  files: FileContent[];
  mainFile: string;
  args: string;
  stdin: string;
}
