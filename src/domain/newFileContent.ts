import { getFileStem, getParentPath } from "./fileTree";
import { IDENTIFIER_PATTERN } from "./java/parser";
import { getPackageName } from "./java/sourceFile";
import type { FileContent } from "./project";

const IDENTIFIER = new RegExp(`^(?:${IDENTIFIER_PATTERN})$`);
const SOURCE_ROOT = /^src(?:\/main\/java)?(?:\/|$)/;

/** The package of a Java file in the same directory, else the one derived from `directory`. */
function inferPackageName(directory: string, files: readonly FileContent[]): string {
  const sibling = files.find(
    ({ path }) => path.endsWith(".java") && getParentPath(path) === directory,
  );
  if (sibling) return getPackageName(sibling.content);
  const segments = directory.replace(SOURCE_ROOT, "").split("/");
  return segments.every((segment) => IDENTIFIER.test(segment)) ? segments.join(".") : "";
}

/** Returns the message for the user, or null when a new file at `path` can hold its class. */
export function validateNewFileName(path: string): string | null {
  if (!path.endsWith(".java") || IDENTIFIER.test(getFileStem(path))) return null;
  return "Name it like a class: letters and digits, without spaces, such as BankAccount.java.";
}

export function createNewFileContent(path: string, files: readonly FileContent[]): string {
  if (!path.endsWith(".java")) return "";
  const packageName = inferPackageName(getParentPath(path), files);
  const className = getFileStem(path);
  return `${packageName && `package ${packageName};\n\n`}public class ${className} {\n\n}\n`;
}
